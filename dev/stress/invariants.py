"""What must hold in the database and the media directory after any sequence of faults."""

import hashlib

import psycopg

from kerbline.core.settings import Settings
from kerbline.media.storage import get_file_path, get_thumbnail_path

# Each query returns the ids of the rows that break the invariant.
QUERIES_BY_INVARIANT = {
    "a status is that of the last status event": """
        SELECT id FROM reports WHERE status <> coalesce((
            SELECT diff #>> '{status,to}' FROM history_events
            WHERE report_id = reports.id AND diff ? 'status'
            ORDER BY sequence_number DESC LIMIT 1
        ), 'new')""",
    "a status event starts from the previous one": """
        SELECT report_id FROM (
            SELECT report_id, diff #>> '{status,from}' AS source,
                lag(diff #>> '{status,to}', 1, 'new')
                    OVER (PARTITION BY report_id ORDER BY sequence_number) AS previous_target
            FROM history_events WHERE diff ? 'status' AND type <> 'report_created'
        ) AS events WHERE source <> previous_target""",
    "a report is scheduled exactly when it has one pending stop": """
        SELECT id FROM reports WHERE (status = 'scheduled')::int <> (
            SELECT count(*) FROM operation_stops WHERE report_id = reports.id AND state = 'pending'
        )""",
    "a report is collected exactly when it has one collected stop": """
        SELECT id FROM reports WHERE (status = 'collected')::int <> (
            SELECT count(*) FROM operation_stops
            WHERE report_id = reports.id AND state = 'collected'
        )""",
    "an operation is open exactly when it has a pending stop": """
        SELECT id FROM operations WHERE (status IN ('planned', 'in_progress')) <> EXISTS (
            SELECT FROM operation_stops WHERE operation_id = operations.id AND state = 'pending'
        )""",
    "a held report is not scheduled": """
        SELECT id FROM reports WHERE hold IS NOT NULL AND status = 'scheduled'""",
    "no approval, scheduling or second hold happens during a hold": """
        SELECT report_id FROM (
            SELECT report_id, type,
                lag(type) OVER (PARTITION BY report_id ORDER BY sequence_number) AS previous_type
            FROM history_events
            WHERE type IN ('approved', 'scheduled', 'hold_placed', 'hold_released')
        ) AS events WHERE previous_type = 'hold_placed' AND type <> 'hold_released'""",
    "reference numbers have no gap": """
        SELECT area_id FROM reference_counters GROUP BY area_id HAVING sum(last_number) <> (
            SELECT count(*) FROM reports WHERE area_id = reference_counters.area_id
        )""",
}


def query_rows(server, query):
    with psycopg.connect(server.database_url) as connection:
        return connection.execute(query).fetchall()


def list_media_without_files(server):
    settings = Settings.model_construct(media_directory=server.media_directory)

    def has_files(file_id, kind, sha256):
        path = get_file_path(settings, file_id)
        return (
            path.is_file()
            and hashlib.sha256(path.read_bytes()).hexdigest() == sha256
            and (kind == "video" or get_thumbnail_path(settings, file_id).is_file())
        )

    rows = query_rows(server, "SELECT id, file_id, kind, sha256 FROM media")
    return [media_id for media_id, *columns in rows if not has_files(*columns)]


def find_violations(server):
    """Return the offending ids of each broken invariant."""
    ids_by_invariant = {
        invariant: query_rows(server, query) for invariant, query in QUERIES_BY_INVARIANT.items()
    }
    ids_by_invariant["a media row has its intact files"] = list_media_without_files(server)
    return {invariant: ids for invariant, ids in ids_by_invariant.items() if ids}
