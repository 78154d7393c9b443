"""What each kind of contribution proposes. A proposal is validated at submission and approval."""

from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from chocks.airfield_editing.serializers import AirfieldDetailsSerializer, NewAirfieldSerializer
from chocks.contributions.models import Contribution
from chocks.core.validation import validate_data
from chocks.events.serializers import EventInputSerializer
from chocks.logbook.models import AircraftClass

Kind = Contribution.Kind


class ProposalKindSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(Kind.values)


class CorrectionProposalSerializer(serializers.Serializer):
    kind = serializers.ChoiceField([Kind.CORRECTION.value])
    airfield_id = serializers.UUIDField()
    changes = AirfieldDetailsSerializer()

    def validate_changes(self, changes: dict[str, Any]) -> dict[str, Any]:
        if not changes:
            raise serializers.ValidationError("changes contains no correctable field.")
        return changes


class AirfieldProposalSerializer(serializers.Serializer):
    kind = serializers.ChoiceField([Kind.AIRFIELD.value])
    details = NewAirfieldSerializer()


class AircraftTypeProposalSerializer(serializers.Serializer):
    kind = serializers.ChoiceField([Kind.AIRCRAFT_TYPE.value])
    name = serializers.CharField(max_length=60)
    aircraft_class = serializers.ChoiceField(AircraftClass.values)


class EventProposalSerializer(EventInputSerializer):
    kind = serializers.ChoiceField([Kind.EVENT.value])


class OperatorClaimProposalSerializer(serializers.Serializer):
    kind = serializers.ChoiceField([Kind.OPERATOR_CLAIM.value])
    airfield_id = serializers.UUIDField()
    role = serializers.CharField(max_length=100)


class PublicationProposalSerializer(serializers.Serializer):
    """An operator's request to add their private airfield to the public guide."""

    kind = serializers.ChoiceField([Kind.PUBLICATION.value])
    airfield_id = serializers.UUIDField()


PROPOSAL_SERIALIZERS: dict[str, type[serializers.Serializer]] = {
    Kind.CORRECTION: CorrectionProposalSerializer,
    Kind.AIRFIELD: AirfieldProposalSerializer,
    Kind.AIRCRAFT_TYPE: AircraftTypeProposalSerializer,
    Kind.EVENT: EventProposalSerializer,
    Kind.OPERATOR_CLAIM: OperatorClaimProposalSerializer,
    Kind.PUBLICATION: PublicationProposalSerializer,
}


def validate_proposal(data: Any) -> dict[str, Any]:
    kind = validate_data(ProposalKindSerializer, data)["kind"]
    return validate_data(PROPOSAL_SERIALIZERS[kind], data)


@extend_schema_field(
    PolymorphicProxySerializer(
        "Proposal", list(PROPOSAL_SERIALIZERS.values()), resource_type_field_name=None
    )
)
class ProposalField(serializers.Field):
    def to_internal_value(self, data: Any) -> dict[str, Any]:
        return validate_proposal(data)

    def to_representation(self, value: dict[str, Any]) -> dict[str, Any]:
        return value
