from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils.cache import add_never_cache_headers
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import User
from accounts.permissions import IsCoach
from accounts.serializers import ProfileSerializer
from chat.services.waiting import resolve_messages
from coach_console import selectors, serializers
from coach_console.member_list import list_member_rows
from coach_console.models import AuditAction, CoachNote, SavedReply
from coach_console.services import texts
from coach_console.services.audit import record_event, record_read
from coach_console.services.targets import set_targets
from common.serializers import validate_input
from sync import serializers as sync_serializers
from sync.selectors import get_changes, get_recent_records


class CoachView(APIView):
    permission_classes = [IsCoach]

    def finalize_response(self, *args: Any, **kwargs: Any) -> Response:
        response = super().finalize_response(*args, **kwargs)
        # Keeps members' data out of the HTTP cache on the coach's phone.
        add_never_cache_headers(response)
        return response

    def get_coach(self) -> User:
        return get_request_user(self.request)

    def open_member(self) -> User:
        """Return the path's member if the coach has access, and write the audit log."""
        coach = self.get_coach()
        member = selectors.get_coached_member(coach=coach, member_id=self.kwargs["id"])
        record_read(actor=coach, member_id=member.id, action=AuditAction.OPENED_MEMBER)
        return member


class MemberListView(CoachView):
    @extend_schema(operation_id="listMembers", responses=serializers.MemberListSerializer)
    @method_decorator(gzip_page)
    def get(self, request: Request) -> Response:
        """Return the coach's members, with the oldest unanswered message first."""
        coach = self.get_coach()
        record_read(actor=coach, member_id=None, action=AuditAction.LISTED_MEMBERS)
        page = {"results": list_member_rows(coach), "next": None}
        return Response(serializers.MemberListSerializer(page).data)


class MemberDetailView(CoachView):
    @extend_schema(operation_id="getMember", responses=serializers.MemberDetailSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        member = self.open_member()
        detail = {"profile": member, "target_changes": selectors.list_target_changes(member)}
        return Response(serializers.MemberDetailSerializer(detail).data)


class MemberRecordsView(CoachView):
    @extend_schema(
        operation_id="getMemberRecords",
        parameters=[sync_serializers.RecentQuerySerializer],
        responses=sync_serializers.RecentRecordsSerializer,
    )
    @method_decorator(gzip_page)
    def get(self, request: Request, id: UUID) -> Response:
        """Return what GET /sync/recent returns to the member."""
        member = self.open_member()
        query = validate_input(sync_serializers.RecentQuerySerializer, request.query_params)
        return Response({"records": get_recent_records(member=member, day_count=query["days"])})


class MemberChangesView(CoachView):
    @extend_schema(
        operation_id="pullMemberChanges",
        parameters=[sync_serializers.PullQuerySerializer],
        responses=sync_serializers.ChangePageSerializer,
    )
    @method_decorator(gzip_page)
    def get(self, request: Request, id: UUID) -> Response:
        """Return what GET /sync returns to the member."""
        member = self.open_member()
        query = validate_input(sync_serializers.PullQuerySerializer, request.query_params)
        return Response(get_changes(member=member, cursor=query["cursor"]))


class TargetsView(CoachView):
    @extend_schema(
        operation_id="setMemberTargets",
        request=serializers.TargetsSerializer,
        responses=ProfileSerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        """Set the given targets. A null coachGoalWeightKg restores the programme's goal."""
        targets = validate_input(serializers.TargetsSerializer, request.data)
        member = set_targets(coach=self.get_coach(), member_id=id, targets=targets)
        # The reply holds the profile, even if no target differed.
        record_read(actor=self.get_coach(), member_id=member.id, action=AuditAction.OPENED_MEMBER)
        return Response(ProfileSerializer(member).data)


class ResolutionView(CoachView):
    serializer_class = serializers.ResolutionSerializer

    @extend_schema(operation_id="resolveMessages")
    def put(self, request: Request, id: UUID) -> Response:
        """Mark the member's messages up to sequence as needing no reply."""
        coach, member = self.get_coach(), self.open_member()
        sequence = validate_input(self.serializer_class, request.data)["sequence"]
        previous_sequence = resolve_messages(coach=coach, thread_id=member.id, sequence=sequence)
        record_event(actor=coach, member_id=member.id, action=AuditAction.RESOLVED_MESSAGES)
        resolution = {"sequence": sequence, "previous_sequence": previous_sequence}
        return Response(self.serializer_class(resolution).data)


@extend_schema_view(get=extend_schema(operation_id="listNotes"))
class NoteListView(CoachView, ListAPIView):
    queryset = CoachNote.objects.none()
    serializer_class = serializers.CoachNoteSerializer

    def get_queryset(self) -> QuerySet[CoachNote]:
        return selectors.select_notes(coach=self.get_coach(), member=self.open_member())


class NoteView(CoachView):
    serializer_class = serializers.CoachNoteSerializer

    @extend_schema(operation_id="saveNote")
    def put(self, request: Request, id: UUID, note: UUID) -> Response:
        member = self.open_member()
        text = validate_input(self.serializer_class, request.data)["text"]
        saved_note = texts.save_note(coach=self.get_coach(), member=member, note_id=note, text=text)
        return Response(self.serializer_class(saved_note).data)

    @extend_schema(operation_id="deleteNote")
    def delete(self, request: Request, id: UUID, note: UUID) -> Response:
        texts.delete_note(coach=self.get_coach(), member=self.open_member(), note_id=note)
        return Response(status=204)


@extend_schema_view(get=extend_schema(operation_id="listSavedReplies"))
class SavedReplyListView(CoachView, ListAPIView):
    queryset = SavedReply.objects.none()
    serializer_class = serializers.SavedReplySerializer

    def get_queryset(self) -> QuerySet[SavedReply]:
        return selectors.select_saved_replies(self.get_coach())


class SavedReplyView(CoachView):
    serializer_class = serializers.SavedReplySerializer

    @extend_schema(operation_id="saveReply")
    def put(self, request: Request, id: UUID) -> Response:
        text = validate_input(self.serializer_class, request.data)["text"]
        reply = texts.save_reply(coach=self.get_coach(), reply_id=id, text=text)
        return Response(self.serializer_class(reply).data)

    @extend_schema(operation_id="deleteSavedReply")
    def delete(self, request: Request, id: UUID) -> Response:
        texts.delete_reply(coach=self.get_coach(), reply_id=id)
        return Response(status=204)
