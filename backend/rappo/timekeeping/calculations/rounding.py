import math
from collections.abc import Sequence
from fractions import Fraction


def round_weekly_minutes(exact_minutes: Sequence[Fraction]) -> list[int]:
    """Round the week's total once, half up. The last non-zero item takes the remainder."""
    # Integers over a common denominator are exact too, and much faster than `Fraction` arithmetic.
    ratios = [minutes.as_integer_ratio() for minutes in exact_minutes]
    scale = math.lcm(*(denominator for _, denominator in ratios))
    scaled_minutes = [numerator * scale // denominator for numerator, denominator in ratios]
    rounded_minutes = [minutes // scale for minutes in scaled_minutes]
    if non_zero_indexes := [index for index, minutes in enumerate(scaled_minutes) if minutes]:
        total_minutes = (sum(scaled_minutes) + scale // 2) // scale
        rounded_minutes[non_zero_indexes[-1]] += total_minutes - sum(rounded_minutes)
    return rounded_minutes
