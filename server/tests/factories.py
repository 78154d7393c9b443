import factory

from chocks.accounts.models import User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"pilot{index}@example.com")
    name = factory.Sequence(lambda index: f"Pilot {index}")
    phone = "07700 900000"
