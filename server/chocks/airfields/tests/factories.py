import factory

from chocks.airfields.models import AccessRequest, Airfield, Runway
from chocks.airfields.versions import publish_airfield
from tests.factories import UserFactory


class AirfieldFactory(factory.django.DjangoModelFactory):
    """A published airfield without runways. `operators=[user]` appoints its operators."""

    class Meta:
        model = Airfield
        skip_postgeneration_save = True

    name = factory.Sequence(lambda index: f"Airfield {index}")
    latitude = 51.1939
    longitude = -1.2347

    @factory.post_generation
    def operators(self, create, users):
        if create:
            self.operators.set(users or [])
            publish_airfield(self)


class RunwayFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Runway

    airfield = factory.SubFactory(AirfieldFactory)
    designator = "26"
    length_m = 800
    surface = Runway.Surface.GRASS


class AccessRequestFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AccessRequest

    airfield = factory.SubFactory(AirfieldFactory, is_private=True)
    pilot = factory.SubFactory(UserFactory)
    access_code = factory.SelfAttribute("airfield.access_code")
