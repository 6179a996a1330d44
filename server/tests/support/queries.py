from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(engine):
    """Yield a list that receives each SQL statement that `engine` sends."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
