from rest_framework.views import APIView

from accounts.permissions import IsCurator


class CuratorAPIView(APIView):
    permission_classes = [IsCurator]
