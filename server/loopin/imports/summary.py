from loopin.imports.models import ImportOutcome, ImportRun


def format_run(run: ImportRun) -> str:
    """Return the run's source, outcome and counts on one line."""
    heading = f"{run.source} {run.region or run.file_name}: {run.outcome}"
    has_counts = run.outcome is not ImportOutcome.FAILED or run.created_count or run.updated_count
    counts = _format_counts(run) if run.finished_at and has_counts else None
    return "; ".join(filter(None, [heading, counts, run.message]))


def _format_counts(run: ImportRun) -> str:
    reasons = ", ".join(
        f"{count} {reason.replace('_', ' ')}"
        for reason, count in sorted(run.skipped_counts.items())
    )
    return (
        f"{run.created_count} created, {run.updated_count} updated, "
        f"{run.unchanged_count} unchanged, {run.removed_count} removed, "
        f"{sum(run.skipped_counts.values())} skipped" + (f" ({reasons})" if reasons else "")
    )
