from datetime import timedelta

# GET /members returns a coach's whole list, so the capacity bounds its size.
MAX_COACH_CAPACITY = 500
MAX_PREMIUM_YEAR_COUNT = 10
MAX_NOTE_LENGTH = 2000
MAX_NOTE_COUNT = 200
MAX_SAVED_REPLY_COUNT = 50
MAX_PREVIEW_LENGTH = 160

# Repeated reads of one member by one user within this window are one audit event.
AUDIT_READ_WINDOW = timedelta(minutes=15)
