from tests.access.table import ANONYMOUS_OPERATIONS, USER_OPERATIONS

ANONYMOUS_OPERATIONS.update(
    [
        "sign_up",
        "log_in",
        "request_magic_link",
        "log_in_with_magic_link",
        "request_reset_link",
        "reset_password",
        "get_link_page",
    ]
)
USER_OPERATIONS.update(["log_out", "change_password", "get_user", "update_user"])
