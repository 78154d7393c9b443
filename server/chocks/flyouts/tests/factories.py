import factory

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.core.uk_time import get_uk_today
from chocks.flyouts.models import FlyOut
from chocks.flyouts.services import generate_unused_code
from tests.factories import UserFactory


class FlyOutFactory(factory.django.DjangoModelFactory):
    """Today's Fly-Out. `users` lists its members other than the organiser."""

    class Meta:
        model = FlyOut
        skip_postgeneration_save = True

    destination = factory.SubFactory(AirfieldFactory)
    date = factory.LazyFunction(get_uk_today)
    organiser = factory.SubFactory(UserFactory)
    invite_code = factory.LazyFunction(generate_unused_code)

    @factory.post_generation
    def users(self, is_created, users):
        for user in [self.organiser, *(users or [])]:
            self.members.create(user=user)
