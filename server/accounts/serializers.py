import re
from typing import Any

from rest_framework import serializers

from accounts.models import DEVICE_TOKEN_MAX_LENGTH, DISPLAY_NAME_MAX_LENGTH, DevicePlatform
from common.fields import EnumField, TextField


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class SignInCodeField(serializers.RegexField):
    default_error_messages = {"invalid": "Must be 6 digits."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[0-9]{6}$", **kwargs)

    def to_internal_value(self, data: Any) -> str:
        """Accepts a code typed in groups, such as `123 456`."""
        return re.sub(r"[\s-]", "", super().to_internal_value(data))


class AccountSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    email = serializers.EmailField(read_only=True)
    displayName = serializers.CharField(source="display_name", read_only=True)
    isCurator = serializers.BooleanField(source="is_curator", read_only=True)
    createdAt = serializers.DateTimeField(source="created_at", read_only=True)


class AccountUpdateSerializer(serializers.Serializer):
    displayName = TextField(source="display_name", max_length=DISPLAY_NAME_MAX_LENGTH)


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    user = AccountSerializer()


class SignInCodeSerializer(serializers.Serializer):
    email = LowercaseEmailField()


class SignInCodeSentSerializer(serializers.Serializer):
    resendAfterSeconds = serializers.IntegerField()


class CodeVerificationSerializer(serializers.Serializer):
    email = LowercaseEmailField()
    code = SignInCodeField()


class SocialProviderSerializer(serializers.Serializer):
    id = serializers.CharField()
    name = serializers.CharField()
    kind = serializers.ChoiceField(["oidc", "apple"])
    issuer = serializers.CharField()
    clientId = serializers.CharField(source="client_id")


class SocialProviderListSerializer(serializers.Serializer):
    providers = SocialProviderSerializer(many=True)


class SocialSignInSerializer(serializers.Serializer):
    providerId = TextField(source="provider_id", max_length=200)
    idToken = TextField(source="id_token", max_length=16_384)
    nonce = TextField(max_length=512)


class DeviceTokenSerializer(serializers.Serializer):
    token = TextField(max_length=DEVICE_TOKEN_MAX_LENGTH)
    platform = EnumField(DevicePlatform)
