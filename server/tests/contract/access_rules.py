"""A valid request for every operation, and what each kind of caller gets for it.

The requests refer to the records of create_family_records. The memory is visible to all members,
and no follower has can_add. The comment and the membership are those of a further follower.
"""

from dandle.exports.links import create_export_link
from dandle.media.signing import MediaUrlSigner, build_media_item_path, build_photo_path
from tests.contract.sample_requests import SampleRequest as Sample
from tests.support.accounts import PHONE
from tests.support.actors import ACTOR_PASSWORD

ALLOWED = "allowed"
CALLER_NAMES = ("anonymous", "stranger", "removed_member", "friend", "family", "parent")

EVERYONE = dict.fromkeys(CALLER_NAMES, ALLOWED)
SIGNED_IN = EVERYONE | {"anonymous": 401}
MEMBERS = SIGNED_IN | {"stranger": 403, "removed_member": 403}
PARENTS = MEMBERS | {"friend": 403, "family": 403}
# A session is no substitute for the code or the password that these requests lack.
NOBODY_SIGNS_IN = dict.fromkeys(CALLER_NAMES, 401)
NOBODY = PARENTS | {"parent": 403}
# Every caller already has an email address.
PHONE_ACCOUNTS = dict.fromkeys(CALLER_NAMES, 409) | {"anonymous": 401}
# Callers go in the order of CALLER_NAMES, and can use up an email, a rate limit or an invite.
FIRST_CALLER = dict.fromkeys(CALLER_NAMES, 409) | {"anonymous": ALLOWED}
FIRST_FIVE_CALLERS = EVERYONE | {"parent": 429}
NON_MEMBERS = SIGNED_IN | {"friend": 409, "family": 409, "parent": 409}
FIRST_NON_MEMBER = NON_MEMBERS | {"removed_member": 410}

EMAIL = {"email": "new@example.com"}
CREDENTIALS = EMAIL | {"password": "another password"}
NEW_PASSWORD = {"new_password": "another password"}
UNISSUED_CODE = {"code": "123456"}
NOTE = {"child_id": "{child_id}", "type": "note", "story": "Hello", "taken_on": "2024-05-10"}
MEDIA_FIELDS = {"id": "7b0c6a5e-3f0b-4d5c-9f55-0d6f1f3a2b11", "position": 2}
DELETED_MEMORY = {"memory_id": "{deleted_memory_id}"}
ANSWER_PATH = "/children/{child_id}/record-answers/{question_id}"


def read_token(url):
    return url.partition("?token=")[2]


def sign_media_token(settings, record_ids, user_id):
    path = build_media_item_path(record_ids["media_id"])
    return read_token(MediaUrlSigner(settings, user_id=user_id).sign_urls(path)["url"])


def sign_record_photo_token(settings, record_ids, user_id):
    path = build_photo_path(record_ids["photo_id"])
    return read_token(MediaUrlSigner(settings, user_id=user_id).sign_urls(path)["url"])


def sign_export_token(settings, record_ids, user_id):
    link = create_export_link(settings, child_id=record_ids["child_id"], user_id=user_id)
    return read_token(link.url)


# A signed URL needs no session, so a caller without a valid signature gets 403 instead of 401.
MEDIA_DOWNLOAD = Sample(MEMBERS | {"anonymous": 403}, sign_token=sign_media_token)
RECORD_PHOTO_DOWNLOAD = Sample(PARENTS | {"anonymous": 403}, sign_token=sign_record_photo_token)
EXPORT_DOWNLOAD = Sample(PARENTS | {"anonymous": 403}, sign_token=sign_export_token)

ACCOUNT_SAMPLES = {
    "GET /health": Sample(EVERYONE),
    "GET /auth/methods": Sample(EVERYONE),
    "POST /auth/signup": Sample(FIRST_CALLER, CREDENTIALS | {"display_name": "Nan"}),
    "POST /auth/login": Sample(NOBODY_SIGNS_IN, CREDENTIALS),
    "POST /auth/logout": Sample(SIGNED_IN),
    "POST /auth/code/request": Sample(FIRST_FIVE_CALLERS, {"phone": PHONE}),
    "POST /auth/code/verify": Sample(NOBODY_SIGNS_IN, {"phone": PHONE} | UNISSUED_CODE),
    "POST /auth/password-reset/request": Sample(FIRST_FIVE_CALLERS, EMAIL),
    "POST /auth/password-reset/verify": Sample(
        NOBODY_SIGNS_IN, EMAIL | UNISSUED_CODE | NEW_PASSWORD
    ),
    "GET /me": Sample(SIGNED_IN),
    "PATCH /me": Sample(SIGNED_IN, {"display_name": "Nan"}),
    "DELETE /me": Sample(SIGNED_IN | {"parent": 409}),
    "PUT /me/password": Sample(SIGNED_IN, {"current_password": ACTOR_PASSWORD} | NEW_PASSWORD),
    "PUT /me/email": Sample(NOBODY, CREDENTIALS),
    "POST /me/email-confirmation/request": Sample(SIGNED_IN),
    "POST /me/email-confirmation/verify": Sample(NOBODY, UNISSUED_CODE),
    "POST /me/credentials/request": Sample(PHONE_ACCOUNTS, EMAIL),
    "POST /me/credentials/verify": Sample(PHONE_ACCOUNTS, CREDENTIALS | UNISSUED_CODE),
    "GET /notifications": Sample(SIGNED_IN),
    "GET /notifications/unread-count": Sample(SIGNED_IN),
    "POST /notifications/read": Sample(SIGNED_IN, {}),
}

FAMILY_SAMPLES = {
    "GET /children": Sample(SIGNED_IN),
    "POST /children": Sample(SIGNED_IN, {"name": "Theo", "birth_date": "2024-01-15"}),
    "GET /children/{child_id}": Sample(MEMBERS),
    "PATCH /children/{child_id}": Sample(PARENTS, {"sex": "unspecified"}),
    "DELETE /children/{child_id}": Sample(PARENTS, query={"confirmation_name": "Mia"}),
    "PUT /children/{child_id}/photo": Sample(PARENTS, upload_fields={}),
    "DELETE /children/{child_id}/photo": Sample(PARENTS),
    "GET /children/{child_id}/export": Sample(PARENTS),
    "POST /children/{child_id}/export": Sample(PARENTS),
    "GET /children/{child_id}/export/archive": EXPORT_DOWNLOAD,
    "GET /children/{child_id}/memberships": Sample(MEMBERS),
    "PATCH /memberships/{membership_id}": Sample(PARENTS, {"can_add": True}),
    "DELETE /memberships/{membership_id}": Sample(PARENTS),
    "GET /children/{child_id}/invites": Sample(PARENTS),
    "POST /invites": Sample(PARENTS, {"child_id": "{child_id}", "role": "parent"}),
    "GET /invite/{code}": Sample(EVERYONE),
    "GET /invites/{code}": Sample(NON_MEMBERS),
    "POST /invites/{code}/accept": Sample(FIRST_NON_MEMBER),
    "POST /invites/{code}/decline": Sample(FIRST_NON_MEMBER),
    "DELETE /invites/{code}": Sample(PARENTS),
}

MEMORY_SAMPLES = {
    "GET /children/{child_id}/memories": Sample(MEMBERS),
    "GET /children/{child_id}/month-counts": Sample(MEMBERS),
    "GET /children/{child_id}/day-counts": Sample(MEMBERS, query={"month": "2024-05"}),
    "GET /children/{child_id}/on-this-day": Sample(MEMBERS),
    "GET /memories": Sample(SIGNED_IN),
    "POST /memories": Sample(PARENTS, NOTE),
    "GET /memories/{memory_id}": Sample(MEMBERS),
    "PATCH /memories/{memory_id}": Sample(PARENTS, {"story": "Edited"}),
    "DELETE /memories/{memory_id}": Sample(PARENTS),
    "GET /children/{child_id}/deleted-memories": Sample(PARENTS),
    "POST /memories/{memory_id}/restore": Sample(PARENTS, path_values=DELETED_MEMORY),
    "DELETE /deleted-memories/{memory_id}": Sample(PARENTS, path_values=DELETED_MEMORY),
    "POST /memories/{memory_id}/media": Sample(PARENTS, upload_fields=MEDIA_FIELDS),
    "DELETE /memories/{memory_id}/media/{media_id}": Sample(PARENTS),
    "POST /media-lookups": Sample(SIGNED_IN, {"media_ids": [MEDIA_FIELDS["id"]]}),
    "GET /media/{media_id}": MEDIA_DOWNLOAD,
    "GET /media/{media_id}/thumbnail": MEDIA_DOWNLOAD,
    "GET /children/{child_id}/albums": Sample(MEMBERS),
    "POST /children/{child_id}/albums": Sample(PARENTS, {"title": "Summer"}),
    "GET /albums/{album_id}": Sample(MEMBERS),
    "PATCH /albums/{album_id}": Sample(PARENTS, {"title": "Summer"}),
    "DELETE /albums/{album_id}": Sample(PARENTS),
    "GET /memories/{memory_id}/likes": Sample(MEMBERS),
    "PUT /memories/{memory_id}/like": Sample(MEMBERS),
    "DELETE /memories/{memory_id}/like": Sample(MEMBERS),
    "GET /memories/{memory_id}/comments": Sample(MEMBERS),
    "POST /memories/{memory_id}/comments": Sample(MEMBERS, {"body": "Lovely"}),
    "DELETE /comments/{comment_id}": Sample(PARENTS),
}

BABY_BOOK_SAMPLES = {
    "GET /record-questions": Sample(SIGNED_IN),
    "GET /children/{child_id}/record-answers": Sample(PARENTS),
    f"PUT {ANSWER_PATH}": Sample(PARENTS, {"text": "From a song."}),
    f"DELETE {ANSWER_PATH}": Sample(PARENTS),
    f"PUT {ANSWER_PATH}/photo": Sample(PARENTS, upload_fields={}),
    f"DELETE {ANSWER_PATH}/photo": Sample(PARENTS),
    "GET /photos/{photo_id}": RECORD_PHOTO_DOWNLOAD,
    "GET /photos/{photo_id}/thumbnail": RECORD_PHOTO_DOWNLOAD,
    "GET /children/{child_id}/growth-entries": Sample(PARENTS),
    "POST /children/{child_id}/growth-entries": Sample(
        PARENTS, {"measured_on": "2024-10-01", "weight_kg": 8.5}
    ),
    "GET /children/{child_id}/growth-curves": Sample(PARENTS),
    "PATCH /growth-entries/{entry_id}": Sample(PARENTS, {"weight_kg": 8.5}),
    "DELETE /growth-entries/{entry_id}": Sample(PARENTS),
    "GET /children/{child_id}/vaccine-doses": Sample(PARENTS),
    "POST /children/{child_id}/vaccine-doses": Sample(
        PARENTS, {"name": "MMR", "due_on": "2025-01-15"}
    ),
    "GET /children/{child_id}/vaccine-schedules": Sample(PARENTS),
    "POST /children/{child_id}/vaccine-doses/from-schedule": Sample(PARENTS, {"schedule_id": "uk"}),
    "GET /me/pending-vaccine-doses": Sample(SIGNED_IN),
    "PATCH /vaccine-doses/{dose_id}": Sample(PARENTS, {"remind_days_before": 3}),
    "DELETE /vaccine-doses/{dose_id}": Sample(PARENTS),
}

SAMPLES_BY_OPERATION_NAME = ACCOUNT_SAMPLES | FAMILY_SAMPLES | MEMORY_SAMPLES | BABY_BOOK_SAMPLES
