from typing import Any

from rest_framework import serializers

from chocks.accounts.models import User
from chocks.core.fields import PhoneField


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class CodeRequestSerializer(serializers.Serializer):
    email = LowercaseEmailField()


class CodeVerificationSerializer(CodeRequestSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


class ProfileSerializer(serializers.ModelSerializer):
    class Meta:
        model = User
        fields = read_only_fields = ["id", "email", "name", "phone", "is_moderator"]


class ProfileInputSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=100, allow_blank=True)
    phone = PhoneField(allow_blank=True)


class RefreshTokenSerializer(serializers.Serializer):
    refresh_token = serializers.CharField(max_length=1000)


class AccessTokenSerializer(serializers.Serializer):
    access_token = serializers.CharField()


class SessionSerializer(AccessTokenSerializer, RefreshTokenSerializer):
    profile = ProfileSerializer()
