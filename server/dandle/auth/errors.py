from dandle.errors import ConflictError, ForbiddenError, UnauthenticatedError

INVALID_CODE_DETAIL = "code is wrong, expired, already used or out of attempts"


class EmailTakenError(ConflictError):
    code = "email_taken"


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
