from rest_framework.views import APIView


class PublicAPIView(APIView):
    """A view that needs no session and ignores the Authorization header."""

    authentication_classes = []
    permission_classes = []
