from django.http import HttpRequest, HttpResponse, HttpResponsePermanentRedirect
from django.utils.encoding import escape_uri_path
from django.views.decorators.http import require_safe

from maps.errors import GuideNotFoundError, InviteNotFoundError
from maps.selectors.guides import get_public_map
from maps.selectors.invites import InviteStatus, get_invite_preview
from viewer.presenters import build_guide_context, list_numbered_places, parse_address
from viewer.rendering import render_page

INVITE_PAGES = {
    InviteStatus.OPEN: ("viewer/invite.html", 200),
    InviteStatus.FULL: ("viewer/invite_full.html", 200),
    InviteStatus.EXPIRED: ("viewer/invite_expired.html", 410),
    InviteStatus.REVOKED: ("viewer/invite_revoked.html", 410),
}


@require_safe
def show_home(request: HttpRequest) -> HttpResponse:
    return render_page(request, "viewer/home.html", is_indexable=True)


@require_safe
def show_square(request: HttpRequest, square_code: str) -> HttpResponse:
    address = parse_address(square_code)
    if address is None:
        return show_not_found(request)
    return render_page(request, "viewer/square.html", {"address": address})


@require_safe
def show_map(request: HttpRequest, slug: str) -> HttpResponse:
    try:
        guide = get_public_map(slug)
    except GuideNotFoundError:
        return render_page(request, "viewer/link_revoked.html", status=404)

    places = list_numbered_places(guide)
    context = {**build_guide_context(guide), "places": places}
    if not places:
        return render_page(request, "viewer/map_empty.html", context)
    return render_page(request, "viewer/guide.html", context, is_indexable=guide.map.is_listed)


@require_safe
def show_place(request: HttpRequest, slug: str, place_id: str) -> HttpResponse:
    try:
        guide = get_public_map(slug)
    except GuideNotFoundError:
        return render_page(request, "viewer/link_revoked.html", status=404)

    places = {place.number: place for place in list_numbered_places(guide)}
    place = next((place for place in places.values() if place.id == place_id), None)
    if place is None:
        return render_page(request, "viewer/place_missing.html", {"guide": guide}, status=404)
    context = {
        **build_guide_context(guide),
        "place": place,
        "previous_place": places.get(place.number - 1),
        "next_place": places.get(place.number + 1),
    }
    return render_page(request, "viewer/place.html", context, is_indexable=guide.map.is_listed)


@require_safe
def show_invite(request: HttpRequest, token: str) -> HttpResponse:
    try:
        invite = get_invite_preview(token=token, viewer_id=None)
    except InviteNotFoundError:
        return render_page(request, "viewer/link_revoked.html", status=404)

    template_name, status = INVITE_PAGES[invite.status]
    context = {"invite": invite, "colour": invite.colour} if status == 200 else {}
    return render_page(request, template_name, context, status=status)


@require_safe
def remove_trailing_slash(request: HttpRequest) -> HttpResponse:
    return HttpResponsePermanentRedirect(escape_uri_path(request.path.rstrip("/")))


def show_not_found(request: HttpRequest) -> HttpResponse:
    return render_page(request, "404.html", status=404)
