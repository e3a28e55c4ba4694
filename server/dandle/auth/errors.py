from dandle.errors import ConflictError, ForbiddenError, UnauthenticatedError

INVALID_CODE_DETAIL = "code is wrong, expired, already used or out of attempts"


class EmailTakenError(ConflictError):
    code = "email_taken"

    def __init__(self) -> None:
        super().__init__("another account has this email")


class EmailAlreadySetError(ConflictError):
    code = "email_already_set"


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"


class InvalidSignInCodeError(UnauthenticatedError):
    code = "code_invalid"


class MethodNotOfferedError(ForbiddenError):
    code = "method_not_offered"


# Wrong credentials within a session are 403, because 401 tells the app that the session has ended.
class WrongPasswordError(ForbiddenError):
    code = "wrong_password"


class InvalidConfirmationCodeError(ForbiddenError):
    code = "code_invalid"
