import icalendar

from chocks.events.models import Event


def render_calendar_file(event: Event) -> bytes:
    airfield = event.airfield
    entry = icalendar.Event()
    entry.add("uid", str(event.id))
    entry.add("dtstamp", event.published_at)
    entry.add("dtstart", event.starts_at)
    entry.add("dtend", event.ends_at)
    entry.add("summary", event.title)
    entry.add("description", event.description)
    entry.add("location", airfield.name)
    entry.add("geo", (airfield.latitude, airfield.longitude))

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Chocks//Fly-ins//EN")
    calendar.add("version", "2.0")
    calendar.add_component(entry)
    return calendar.to_ical()
