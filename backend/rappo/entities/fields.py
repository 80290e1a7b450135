"""Schema fields for Swiss identifiers of a company."""

import re
from typing import Any

from marshmallow import validate
from stdnum.ch import uid

from rappo.core.fields import Text, build_validation_error

CANTONS = (
    *("AG", "AI", "AR", "BE", "BL", "BS", "FR", "GE", "GL", "GR", "JU", "LU", "NE"),
    *("NW", "OW", "SG", "SH", "SO", "SZ", "TG", "TI", "UR", "VD", "VS", "ZG", "ZH"),
)
VAT_SUFFIX = re.compile(r"\s*(MWST|TVA|IVA|TPV|VAT)\.?$", re.IGNORECASE)


class Canton(Text):
    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate.OneOf(CANTONS), **options)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, *args, **kwargs).upper()


class UidNumber(Text):
    """A UID in any common spelling, loaded as `CHE-999.123.455`. It may be empty."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if not text:
            return ""
        number = VAT_SUFFIX.sub("", text)
        if not uid.is_valid(number):
            raise build_validation_error("invalid_uid", "format or check digit of UID is invalid")
        return uid.format(number)
