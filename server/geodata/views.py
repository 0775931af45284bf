from datetime import timedelta

from django.http import HttpResponse
from django.utils.cache import get_conditional_response, patch_cache_control, set_response_etag
from drf_spectacular.utils import extend_schema
from pmtiles.tile import Compression
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import NotFoundError
from common.serializers import validate_data
from common.views import PublicAPIView
from geodata.basemap import get_basemap
from geodata.geometry import Position
from geodata.selectors.reverse import describe_position
from geodata.selectors.search import search_gazetteer
from geodata.serializers import (
    BasemapSerializer,
    PositionSerializer,
    ReverseResultSerializer,
    SearchQuerySerializer,
    SearchResultListSerializer,
)
from geodata.style_assets import load_glyphs, load_sprites
from geodata.tiles import get_basemap_archive

ASSET_MAX_AGE_SECONDS = int(timedelta(days=1).total_seconds())


def build_asset_response(request: Request, body: bytes | None, content_type: str) -> HttpResponse:
    """Returns a cacheable 200 or 304 for `body`, or a cacheable 404 when it is None."""
    response: HttpResponse
    if body is None:
        response = NotFoundError().to_response()
    else:
        response = HttpResponse(body, content_type=content_type)
        set_response_etag(response)
    patch_cache_control(response, public=True, max_age=ASSET_MAX_AGE_SECONDS)
    etag = response.headers.get("ETag")
    return get_conditional_response(request, etag=etag, response=response) or response


class BasemapView(PublicAPIView):
    @extend_schema(operation_id="getBasemap", responses=BasemapSerializer)
    def get(self, request: Request) -> Response:
        return Response(BasemapSerializer(get_basemap()).data)


class TileView(PublicAPIView):
    @extend_schema(operation_id="getTile", responses={(200, "application/x-protobuf"): bytes})
    def get(self, request: Request, z: int, x: int, y: int) -> HttpResponse:
        """A missing tile is a 404, because MapLibre reads a 204 as an empty tile."""
        archive = get_basemap_archive()
        if archive is None:
            raise NotFoundError
        tile = archive.read_tile(z, x, y)
        response = build_asset_response(request, tile, "application/x-protobuf")
        if response.status_code == 200 and archive.header["tile_compression"] == Compression.GZIP:
            response["Content-Encoding"] = "gzip"
        return response


class GlyphsView(PublicAPIView):
    @extend_schema(operation_id="getGlyphs", responses={(200, "application/x-protobuf"): bytes})
    def get(self, request: Request, fontstack: str, start: int, end: int) -> HttpResponse:
        glyphs = load_glyphs().get(f"{fontstack}/{start}-{end}.pbf")
        return build_asset_response(request, glyphs, "application/x-protobuf")


class SpriteView(PublicAPIView):
    @extend_schema(
        operation_id="getSprite",
        responses={(200, "image/png"): bytes, (200, "application/json"): dict},
    )
    def get(self, request: Request, name: str) -> HttpResponse:
        """`name` is `light` or `dark`, then optionally `@2x`, then `.json` or `.png`."""
        content_type = "image/png" if name.endswith(".png") else "application/json"
        return build_asset_response(request, load_sprites().get(name), content_type)


class SearchView(APIView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="searchGazetteer",
        parameters=[SearchQuerySerializer],
        responses=SearchResultListSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_data(SearchQuerySerializer, request.query_params)
        origin = Position(query["lat"], query["lon"]) if "lat" in query else None
        results = search_gazetteer(text=query["q"], origin=origin)
        return Response(SearchResultListSerializer({"results": results}).data)


class ReverseView(APIView):
    @extend_schema(
        operation_id="reverseGeocode",
        parameters=[PositionSerializer],
        responses=ReverseResultSerializer,
    )
    def get(self, request: Request) -> Response:
        position = Position(**validate_data(PositionSerializer, request.query_params))
        return Response(ReverseResultSerializer(describe_position(position)).data)
