from typing import Literal

from loopin.schemas import ApiModel

ReportedAvailability = Literal["yes", "no"]
ReportedFee = Literal["free", "paid"]


class AttributeReport(ApiModel):
    wheelchair: ReportedAvailability | None
    changing_table: ReportedAvailability | None
    fee: ReportedFee | None


class AttributeReportUpdate(ApiModel):
    """An absent field is unchanged, and null withdraws the caller's answer."""

    wheelchair: ReportedAvailability | None = None
    changing_table: ReportedAvailability | None = None
    fee: ReportedFee | None = None
