from rest_framework import serializers


class MapTransferSerializer(serializers.Serializer):
    mapId = serializers.UUIDField(source="map_id")
    newOwnerId = serializers.UUIDField(source="new_owner_id")


class AccountDeleteSerializer(serializers.Serializer):
    transfers = MapTransferSerializer(many=True, required=False)
