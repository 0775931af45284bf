from drf_spectacular.utils import PolymorphicProxySerializer

from pings.serializers import PingSentMessageSerializer
from realtime.serializers import MapChangedMessageSerializer, ReadyMessageSerializer

# Every message that the server sends on /api/socket.
SOCKET_MESSAGE = PolymorphicProxySerializer(
    component_name="SocketMessage",
    serializers={
        "ready": ReadyMessageSerializer,
        "mapChanged": MapChangedMessageSerializer,
        "pingSent": PingSentMessageSerializer,
    },
    resource_type_field_name="type",
)
