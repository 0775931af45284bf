"""Turns every failure under /api into the ApiError response shape."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import PermissionDenied, RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, HttpResponse
from django.views import defaults
from rest_framework import exceptions

from common import errors

logger = logging.getLogger(__name__)

ERROR_CLASSES: dict[type[Exception], type[errors.ApiError]] = {
    exceptions.AuthenticationFailed: errors.NotAuthenticatedError,
    exceptions.NotAuthenticated: errors.NotAuthenticatedError,
    exceptions.PermissionDenied: errors.PermissionDeniedError,
    PermissionDenied: errors.PermissionDeniedError,
    exceptions.NotFound: errors.NotFoundError,
    Http404: errors.NotFoundError,
    exceptions.MethodNotAllowed: errors.MethodNotAllowedError,
    RequestDataTooBig: errors.RequestTooLargeError,
    exceptions.UnsupportedMediaType: errors.UnsupportedMediaTypeError,
    InterfaceError: errors.ServiceUnavailableError,
    OperationalError: errors.ServiceUnavailableError,
}


def convert_exception(exception: Exception) -> errors.ApiError | None:
    """Returns the ApiError for an expected failure, and None for a programming error."""
    if isinstance(exception, errors.ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        return convert_validation_error(exception)
    if isinstance(exception, exceptions.ParseError):
        return errors.InvalidRequestError(str(exception.detail))
    for exception_class, error_class in ERROR_CLASSES.items():
        if isinstance(exception, exception_class):
            return error_class()
    return None


def convert_validation_error(error: exceptions.ValidationError) -> errors.InvalidRequestError:
    fields: dict[str, list[str]] = {}
    for path, message in _flatten_detail(error.detail, path=()):
        fields.setdefault(".".join(path) or "body", []).append(message)
    first_name, first_messages = next(iter(fields.items()))
    return errors.InvalidRequestError(f"{first_name}: {first_messages[0]}", fields=fields)


def _flatten_detail(detail: Any, path: tuple[str, ...]) -> Iterator[tuple[tuple[str, ...], str]]:
    """Yields each message with its field path, such as ("transfers", "0", "mapId")."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_field = key != "non_field_errors"
            yield from _flatten_detail(value, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, item in enumerate(detail):
            is_message = isinstance(item, str)
            yield from _flatten_detail(item, path if is_message else (*path, str(index)))
    else:
        yield path, str(detail)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> HttpResponse | None:
    error = convert_exception(exception)
    if error is None:
        return None
    if error.status_code >= 500:
        logger.error("A dependency of the request failed.", exc_info=exception)
    response = error.to_response()
    if error.status_code == 401:
        response["WWW-Authenticate"] = "Bearer"
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if _is_api_request(request):
        return errors.InvalidRequestError().to_response()
    return defaults.bad_request(request, exception)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if _is_api_request(request):
        return errors.NotFoundError().to_response()
    return defaults.page_not_found(request, exception)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if _is_api_request(request):
        return errors.ServerError().to_response()
    return defaults.server_error(request)


def _is_api_request(request: HttpRequest) -> bool:
    return request.path.startswith("/api/")
