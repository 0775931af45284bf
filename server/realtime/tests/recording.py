import json
from collections import defaultdict

from channels.layers import InMemoryChannelLayer

from realtime.publishing import get_user_group


class RecordingChannelLayer(InMemoryChannelLayer):
    def __init__(self):
        super().__init__()
        self.events_by_group = defaultdict(list)

    async def group_send(self, group, message):
        self.events_by_group[group].append(message)

    def get_messages(self, user):
        events = self.events_by_group[get_user_group(user.id)]
        return [json.loads(event["text"]) for event in events]

    def clear(self):
        self.events_by_group.clear()
