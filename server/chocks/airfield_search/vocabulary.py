"""The regular expressions that the keyword interpreter recognises."""

from chocks.airfields.models import Airfield
from chocks.core.units import METRES_PER_FOOT, METRES_PER_NM, METRES_PER_STATUTE_MILE

NEGATION = (
    r"(?:no|not|non|without|avoid|except|anything but|isn't|(?:don't|do not) (?:need|want)"
    r"|no need for)[\s-]+(?:(?:an?|any|on)\s+)?(?:\w+\s+n?or\s+)?"
)
GRASS = r"grass|turf|unpaved|farm ?strips?"
HARD = r"hard|tarmac|asphalt|concrete|paved"
ANY_FUEL = r"(?:re)?fuel(?:ling)?|pumps?"

FUELS: dict[str, str] = {
    Airfield.Fuel.AVGAS: r"avgas|100 ?ll",
    Airfield.Fuel.UL91: r"ul[ -]?91",
    Airfield.Fuel.MOGAS: r"mogas",
    Airfield.Fuel.JET_A1: r"jet[ -]?(?:a-?1|a|fuel)|avtur",
}

FACILITIES: dict[str, str] = {
    Airfield.Facility.CAFE: (
        r"caf[eé]s?|restaurants?|food|eat|lunch|breakfast|coffee|tea|cake|burgers?"
        r"|bacon(?: (?:roll|butty|sandwich))?"
    ),
    Airfield.Facility.TOILETS: r"toilets?|loos?",
    Airfield.Facility.WIFI: r"wi[ -]?fi|internet",
    Airfield.Facility.HANGARAGE: r"hang[ae]r(?:s|age)?",
    Airfield.Facility.MAINTENANCE: r"maintenance|engineer(?:s|ing)?|repairs?",
    Airfield.Facility.TRAINING: r"training|school|lessons?|instructors?",
    Airfield.Facility.LIGHTING: r"lights|lighting|lit|night",
    Airfield.Facility.CUSTOMS: r"customs",
    Airfield.Facility.CAMPING: r"camp(?:ing| ?site)?|tent",
    Airfield.Facility.ACCOMMODATION: r"accommodation|hotel|rooms|b ?& ?b",
    Airfield.Facility.CAR_HIRE: r"car (?:hire|rental)|(?:hire|rent|rental) (?:a )?cars?",
    Airfield.Facility.BIKE_HIRE: r"(?:(?:hire|rent) (?:a )?)?(?:bike|bicycle)s?(?: hire| rental)?",
}

METRES_PER_LENGTH_UNIT = {r"m|met(?:re|er)s?": 1, r"ft|feet|foot": METRES_PER_FOOT}
# Pilots say "miles" for nautical miles.
METRES_PER_UNIT = {
    r"nm|nautical miles?|miles?|mi": METRES_PER_NM,
    r"sm|statute miles?": METRES_PER_STATUTE_MILE,
    r"kms?|kilomet(?:re|er)s?": 1000,
    **METRES_PER_LENGTH_UNIT,
}

NUMBER = r"(?<![\d.,])\d+(?:,\d{3})*(?:\.\d+)?"
NOT_A_HEIGHT = r"(?!\s+(?:amsl|agl|elevation|high|up\b(?! to)|above sea))"

# In both patterns, UNIT stands for a key of METRES_PER_UNIT.
LENGTH_RANGE = (
    rf"(?:between\s+)?(?P<min>{NUMBER})(?:\s*(?:UNIT))?\s*(?:[-–]|to|and)\s*"
    rf"(?P<max>{NUMBER})\s*(?:UNIT){NOT_A_HEIGHT}(?:\s+long)?"
)
QUANTITY = (
    r"(?P<negation>(?:no|not|nothing)\s+)?"
    r"(?:(?P<less>within|under|below|(?:less|shorter) than|up to|at most|max(?:imum)?)\s+"
    r"|(?P<more>over|above|beyond|(?:more|longer|further) than|at least|min(?:imum)?)\s+)?"
    rf"(?P<number>{NUMBER})[\s-]*(?:UNIT){NOT_A_HEIGHT}"
    r"(?:(?P<or_less>\s+or (?:less|shorter))|(?P<or_more>\+|\s+or (?:more|longer)))?"
    r"(?P<runway>\s+(?:of )?(?:runway|long))?"
)

FILLER = (
    r"a|aerodromes?|air(?:field|port|strip)s?|an|and|any|anywhere|are|at|available|away|base|can"
    r"|decent|fields?|find|fly|flying|for|from|get|go|good|has|have|here|home|i|i'd|i'm|in|is|it"
    r"|land|length|like|looking|me|my|need|nice|of|on|places?|please|runways?|sells|selling|show"
    r"|site|some|somewhere|stop|strips?|surface|that|the|to|want|we|where|which|with"
)
