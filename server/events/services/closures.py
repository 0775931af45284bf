from uuid import UUID

from django.db import transaction

from common.errors import NotFoundError
from events.models import Event
from events.services.drafts import lock_event, record_edit
from events.walking.closures import PieceIndex
from events.walking.pieces import PathPiece


@transaction.atomic
def set_piece_closed(*, event_id: UUID, piece_id: str, is_closed: bool) -> None:
    event = lock_event(event_id)
    index = PieceIndex(event.area)
    pieces = {piece.id: piece for piece in index.pieces}
    if piece_id not in pieces:
        raise NotFoundError("This path is no longer on the map.")
    closures = [
        closure
        for closure in event.closures.all()
        if piece_id in index.find_closed_piece_ids(closure)
    ]
    if is_closed == bool(closures):
        return

    if is_closed:
        create_closure(event, pieces[piece_id])
    else:
        for closure in closures:
            # After a re-import one closure can cover several pieces. The others stay closed.
            for other_id in index.find_closed_piece_ids(closure) - {piece_id}:
                create_closure(event, pieces[other_id])
            closure.delete()
    record_edit(event)


def create_closure(event: Event, piece: PathPiece) -> None:
    coordinates = [list(point) for point in piece.points]
    event.closures.create(node_ids=piece.node_ids, coordinates=coordinates)
