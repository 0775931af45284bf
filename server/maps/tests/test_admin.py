import pytest
from django.apps import apps
from django.contrib import admin

from accounts.tests.factories import UserFactory
from maps.models import (
    Guide,
    GuideReport,
    Map,
    Visibility,
)
from maps.tests.factories import (
    GuideFactory,
    PlaceFactory,
)
from maps.tests.helpers import (
    publish_map,
)


@pytest.fixture
def operator_client(client, db):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


@pytest.fixture
def report(guide):
    return GuideReport.objects.create(map=guide, reporter=UserFactory(), reason="spam")


def run_action(client, model_name, action, record):
    body = {"action": action, "_selected_action": [record.pk]}
    return client.post(f"/admin/maps/{model_name}/", body, follow=True)


def fetch_directory(client):
    return client.get("/api/guides").json()["guides"]


def test_unlisting_from_a_report_removes_the_guide_from_the_directory(
    operator_client, user_client, guide, report
):
    PlaceFactory(map=guide, visibility=Visibility.PUBLIC)

    run_action(operator_client, "guidereport", "block_listing", report)

    assert fetch_directory(user_client) == []
    assert GuideReport.objects.get().is_reviewed


def test_unlisting_survives_republishing(operator_client, user_client, guide):
    run_action(operator_client, "guide", "block_listing", guide)
    user_client.post(f"/api/maps/{guide.id}/unpublish")

    response = publish_map(user_client, guide, [PlaceFactory(map=guide)], listed=True)

    assert response.json()["listed"] is False
    assert fetch_directory(user_client) == []


@pytest.mark.parametrize("is_requested", [True, False])
def test_allowing_a_guide_restores_its_owners_choice(operator_client, is_requested):
    guide = GuideFactory(is_listing_blocked=True, is_listing_requested=is_requested)

    run_action(operator_client, "guide", "allow_listing", guide)

    assert Map.objects.get().is_listed is is_requested


def test_reviewing_a_report_keeps_the_guide_listed(operator_client, report):
    run_action(operator_client, "guidereport", "mark_reviewed", report)

    assert GuideReport.objects.values_list("is_reviewed", "map__is_listed").get() == (True, True)


def test_guide_page_shows_public_places_as_text(operator_client, guide):
    PlaceFactory(map=guide, name="</script><b>", visibility=Visibility.PUBLIC)

    response = operator_client.get(f"/admin/maps/guide/{guide.id}/change/")

    assert "&lt;/script&gt;&lt;b&gt;" in response.text


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("maps/guide/", 200),
        ("maps/guide/{guide.id}/change/", 200),
        ("maps/guide/{guide.id}/history/", 200),
        ("maps/guide/{guide.id}/delete/", 403),
        ("maps/guidereport/", 200),
        ("maps/guidereport/{report.id}/change/", 200),
        ("maps/guidereport/{report.id}/delete/", 200),
        ("accounts/user/{guide.owner_id}/change/", 200),
        ("accounts/user/{guide.owner_id}/delete/", 403),
    ],
)
def test_page_shows_no_private_place(operator_client, guide, report, path, expected_status):
    place = PlaceFactory(map=guide, name="Spare key", note="Under the pot")

    response = operator_client.get("/admin/" + path.format(guide=guide, report=report))

    assert response.status_code == expected_status
    for text in (place.name, place.note, place.square_code, str(place.id)):
        assert text not in response.text


def test_only_guides_and_reports_are_registered():
    models = apps.get_app_config("maps").get_models()

    assert set(filter(admin.site.is_registered, models)) == {Guide, GuideReport}


@pytest.mark.parametrize("path", ["guide/", "guide/{guide.id}/change/", "guidereport/"])
def test_unpublished_guide_is_hidden(operator_client, user_client, guide, report, path):
    url = "/admin/maps/" + path.format(guide=guide)
    assert "Best benches" in operator_client.get(url).text

    user_client.post(f"/api/maps/{guide.id}/unpublish")

    assert "Best benches" not in operator_client.get(url, follow=True).text
