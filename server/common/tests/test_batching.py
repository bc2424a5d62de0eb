from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from common import batching
from common.batching import Batcher
from tests.processes import wait_until


class BlockedBatcher:
    """A batcher that doubles numbers, and whose first batch runs until it is released."""

    def __init__(self, executor):
        self.batches = []
        self.executor = executor
        self.release_event = Event()
        self.batcher = Batcher(self.double_numbers)
        executor.submit(self.batcher.process_item, 0)
        wait_until(lambda: self.batches, "the first batch")

    def double_numbers(self, numbers):
        self.batches.append(numbers)
        if numbers == [0]:
            self.release_event.wait()
        return [number * 2 for number in numbers]

    def process_together(self, numbers):
        futures = [self.executor.submit(self.batcher.process_item, number) for number in numbers]
        wait_until(lambda: len(self.batcher._queue) == len(numbers), "a full queue")
        self.release_event.set()
        return futures


@pytest.fixture
def blocked_batcher(monkeypatch):
    monkeypatch.setattr(batching, "MAX_WAIT_SECONDS", 60)
    with ThreadPoolExecutor(8) as executor:
        batcher = BlockedBatcher(executor)
        yield batcher
        batcher.release_event.set()


def test_items_that_arrive_during_a_batch_form_one_batch(blocked_batcher):
    for future in blocked_batcher.process_together([1, 2, 3]):
        future.result()

    assert [sorted(batch) for batch in blocked_batcher.batches] == [[0], [1, 2, 3]]


def test_each_item_gets_its_own_result(blocked_batcher):
    futures = blocked_batcher.process_together([1, 2, 3])

    assert [future.result() for future in futures] == [2, 4, 6]


def test_error_is_raised_for_every_item_of_its_batch(blocked_batcher):
    futures = blocked_batcher.process_together([1, None])

    assert [type(future.exception()) for future in futures] == [TypeError, TypeError]


def test_batch_after_an_error_runs(blocked_batcher):
    blocked_batcher.process_together([None])[0].exception()

    assert blocked_batcher.batcher.process_item(4) == 8


def test_stalled_batch_does_not_block_the_next(blocked_batcher, monkeypatch):
    monkeypatch.setattr(batching, "MAX_WAIT_SECONDS", 0.01)

    assert blocked_batcher.batcher.process_item(4) == 8
