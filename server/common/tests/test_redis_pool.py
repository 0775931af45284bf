from common.redis_pool import ProcessConnectionPool


def test_same_url_and_options_give_the_same_pool(closed_port):
    url = f"redis://127.0.0.1:{closed_port}"

    first_pool = ProcessConnectionPool.from_url(url, socket_timeout=1)

    assert ProcessConnectionPool.from_url(url, socket_timeout=1) is first_pool
