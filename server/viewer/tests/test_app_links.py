APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_association_claims_the_three_link_paths(client, settings):
    settings.APPLE_TEAM_ID = "ABCDE12345"

    assert client.get(APPLE_PATH).json()["applinks"]["details"] == [
        {
            "appIDs": ["ABCDE12345.app.squarely"],
            "components": [{"/": "/s/*"}, {"/": "/m/*"}, {"/": "/i/*"}],
        }
    ]


def test_android_asset_links_name_the_signing_certificates(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB", "CC:DD"]

    assert client.get(ANDROID_PATH).json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.squarely",
                "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
            },
        }
    ]


def test_no_app_is_associated_until_one_is_configured(client):
    assert client.get(APPLE_PATH).json() == {"applinks": {"details": []}}
    assert client.get(ANDROID_PATH).json() == []
