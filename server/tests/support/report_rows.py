from sqlalchemy import update

from kerbline.reports.models import Report
from tests.support.reports import create_report


async def create_report_with_columns(resources, agent, **columns):
    """Create a report, then overwrite `columns`, for a history that the API cannot backdate."""
    report = await create_report(agent)
    async with resources.create_session.begin() as session:
        await session.execute(update(Report).where(Report.id == report["id"]).values(**columns))
    return report
