def test_health_needs_no_session(anonymous_client):
    assert anonymous_client.get("/api/health").json() == {"status": "ok"}


def test_server_stays_in_service_while_redis_is_down(redis_outage, anonymous_client):
    response = anonymous_client.get("/api/health")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})
