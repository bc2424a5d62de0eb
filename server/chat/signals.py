from django.dispatch import Signal

# Sent after a user has been given a thread's messages, its events or one of its photos.
# Arguments: user, thread_id (the member's id).
thread_opened = Signal()
