import gzip
from unittest.mock import Mock

import pytest

from common.content import build_content_response


@pytest.fixture
def get_content(rf):
    def get(cache_key="tips", build_data=lambda: {"a": 1}, **headers):
        request = rf.get("/", headers=headers)
        return build_content_response(request, cache_key=cache_key, build_data=build_data)

    return get


def test_content_is_json(get_content):
    assert get_content().content == b'{"a":1}'


def test_content_is_compressed_on_request(get_content):
    assert gzip.decompress(get_content(accept_encoding="gzip, br").content) == b'{"a":1}'


def test_matching_etag_is_not_modified(get_content):
    assert get_content(if_none_match=get_content()["ETag"]).status_code == 304


def test_etag_of_other_content_does_not_match(get_content):
    etag = get_content("other", lambda: {"a": 2})["ETag"]

    assert get_content(if_none_match=etag).status_code == 200


def test_content_is_built_once(get_content):
    build_data = Mock(return_value={})

    get_content(build_data=build_data)
    get_content(build_data=build_data)

    assert build_data.call_count == 1
