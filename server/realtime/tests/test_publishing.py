import asyncio

from django.db import transaction

from realtime.publishing import notify_users


def test_message_is_sent_only_after_the_commit(socket_recorder, user):
    with transaction.atomic():
        notify_users([user.id], {"type": "first"})
        assert socket_recorder.get_messages(user) == []

    assert socket_recorder.get_messages(user) == [{"type": "first"}]


def test_rollback_sends_no_message(socket_recorder, user):
    with transaction.atomic():
        notify_users([user.id], {"type": "first"})
        transaction.set_rollback(True)

    assert socket_recorder.get_messages(user) == []


def test_caller_returns_while_the_channel_layer_does_not_respond(socket_recorder, user):
    pending_groups = []

    async def send_without_response(group, message):
        pending_groups.append(group)
        await asyncio.Event().wait()

    socket_recorder.group_send = send_without_response

    notify_users([user.id], {"type": "first"})

    assert pending_groups == [f"user.{user.id}"]
