"""Lets concurrent requests share one set of queries. The ORM's cost is mostly per query."""

from collections.abc import Callable, Sequence
from concurrent.futures import Future
from threading import Lock
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")

# Bounds how long one slow batch, such as one on a dead connection, delays the next.
MAX_WAIT_SECONDS = 0.5


class Batcher(Generic[ItemT, ResultT]):
    """Collects the items that arrive while a batch runs, and processes them as the next batch.

    An item that finds no batch running does not wait. A batch runs in the thread of its first
    item, on that thread's database connection. If it writes, no caller may be in a transaction.
    """

    def __init__(self, process_batch: Callable[[list[ItemT]], Sequence[ResultT]]) -> None:
        self._process_batch = process_batch
        self._queue: list[tuple[ItemT, Future[ResultT]]] = []
        self._queue_lock = Lock()
        self._batch_lock = Lock()

    def process_item(self, item: ItemT) -> ResultT:
        """Return item's result, or raise what process_batch raised for item's batch."""
        future: Future[ResultT] = Future()
        with self._queue_lock:
            self._queue.append((item, future))
            is_first = len(self._queue) == 1
        if is_first:
            has_lock = self._batch_lock.acquire(timeout=MAX_WAIT_SECONDS)
            try:
                self._process_queue()
            finally:
                if has_lock:
                    self._batch_lock.release()
        return future.result()

    def _process_queue(self) -> None:
        with self._queue_lock:
            entries, self._queue = self._queue, []
        try:
            results = self._process_batch([item for item, _ in entries])
        except Exception as error:
            for _, future in entries:
                future.set_exception(error)
        else:
            for (_, future), result in zip(entries, results, strict=True):
                future.set_result(result)
