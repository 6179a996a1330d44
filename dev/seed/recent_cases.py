"""The reports and operations of the last three weeks, which cover every status and feature."""

from dev.seed.cases import Case
from dev.seed.removals import Removal
from dev.seed.timeline import Timeline
from dev.seed.vehicles import Vehicle

FIESTA = Vehicle("KX09-RTV", "Red", "Ford", "Fiesta", "hatchback", "damaged")
TRANSIT = Vehicle("BD62-LNW", "White", "Ford", "Transit", "van", "wreck")
JAZZ = Vehicle("YP57-OAC", "Blue", "Honda", "Jazz", "hatchback", "intact")
VOLVO = Vehicle("VE55-JXM", "Green", "Volvo", "V70", "estate", "damaged")
PRIUS = Vehicle("LM13-EKP", "Silver", "Toyota", "Prius", "saloon", "damaged")
BMW = Vehicle("DK11-WSO", "Black", "BMW", "320d", "saloon", "intact")
CLIO = Vehicle("BT08-UHF", "Yellow", "Renault", "Clio", "hatchback", "wreck")
MOTORBIKE = Vehicle("KN64-PZA", "Green", "Kawasaki", "ER-5", "motorbike", "damaged")
CARAVAN = Vehicle(None, "White", "Swift", "Challenger", "trailer", "wreck")
BURNT_SHELL = Vehicle(None, "Grey", "Vauxhall", "Unidentifiable", "saloon", "burnt")


def add_new_cases(timeline: Timeline) -> None:
    for index, days_ago in enumerate([0.15, 0.7, 1.3, 2.2, 3.6, 4.4, 9.5]):
        Case(timeline).report_publicly(days_ago, has_photo=index != 2)
    Case(timeline, "21 Canal Street").report_in_field(1.8)


def add_inspected_cases(timeline: Timeline) -> None:
    fiesta = Case(timeline, "14 Foundry Lane", FIESTA).report_publicly(6.4, has_photo=True)
    fiesta.inspect_vehicle(0.6, 3, notes="Driver's window broken. Post piled on the back seat.")
    fiesta.draw_damage(0.55)
    Case(timeline, "13 Foundry Lane", FIESTA).report_publicly(4.6).close_duplicate(0.5, fiesta)
    # An open report 30 m from the Fiesta, which the app offers as a possible duplicate.
    Case(timeline, "15 Foundry Lane", FIESTA).report_publicly(1.1, has_photo=True)

    caravan = Case(timeline, "9 Gasworks Lane", CARAVAN).report_publicly(3.2, has_photo=True)
    caravan.inspect_vehicle(2.6, recovery_flags=["restricted_access"]).place_notice(2.55)
    Case(timeline).report_in_field(5.7).inspect_vehicle(5.68).place_notice(5.65)

    for days_ago in (12.4, 10.6):
        expired = Case(timeline).report_publicly(days_ago)
        expired.inspect_vehicle(days_ago - 2).place_notice(days_ago - 2.03)

    rejected = Case(timeline).report_publicly(7.3).inspect_vehicle(5.4, 1).submit_report(5.3)
    rejected.decide_report(
        1.6, "rejected", "The photo doesn't show the plate. Please add one from the front."
    )

    stolen = Case(timeline, "6 Park Crescent", BMW).report_in_field(4.8).inspect_vehicle(4.78)
    stolen.hold_report(3.4, "reported_stolen", "Police will recover it. Crime number 20/48113.")


def add_submitted_cases(timeline: Timeline) -> None:
    transit = Case(timeline, "3 Tanners Row", TRANSIT).report_publicly(11.5, has_photo=True)
    transit.inspect_vehicle(10.4, 3, vin="WF0XXXTTFXCY41872").place_notice(10.35)
    transit.recheck_vehicle(2.5).submit_report(2.45)

    volvo = Case(timeline, "31 Albion Street", VOLVO).report_publicly(5.2).inspect_vehicle(3.7, 3)
    volvo.draw_damage(3.66).place_notice(3.64).submit_report(3.6)

    shell = Case(timeline, "12 Depot Road", BURNT_SHELL).report_publicly(2.8, has_photo=True)
    shell.inspect_vehicle(1.5, notes="Partial plate on the rear panel: K?58.").submit_report(1.45)

    motorbike = Case(timeline, "4 Copper Mews", MOTORBIKE).report_in_field(0.9)
    motorbike.inspect_vehicle(0.88).submit_report(0.8)

    Case(timeline).report_publicly(8.2).inspect_vehicle(4.3).submit_report(4.25)
    rechecked = Case(timeline).report_publicly(14.7).inspect_vehicle(12.3).place_notice(12.25)
    rechecked.recheck_vehicle(1.25).submit_report(1.2)


def add_approved_case(case: Case, approved_days_ago: float, **sheet: object) -> Case:
    days_ago = approved_days_ago + case.timeline.random.uniform(0, 0.3)
    case.report_publicly(days_ago + case.timeline.random.uniform(3, 7))
    case.inspect_vehicle(days_ago + 2, 2, **sheet)
    if case.vehicle.type == "car" and case.vehicle.condition in ("damaged", "wreck"):
        case.draw_damage(days_ago + 1.98)
    return case.submit_report(days_ago + 1.95).decide_report(
        days_ago, note="Keeper check complete. Remove at the next opportunity."
    )


def add_approved_cases(timeline: Timeline, days_ago: float, count: int) -> list[Case]:
    return [add_approved_case(Case(timeline), days_ago + index) for index in range(count)]


def add_open_operations(timeline: Timeline) -> None:
    first = add_approved_case(Case(timeline, "18 Market Street"), 6.2)
    cases = [
        first,
        add_approved_case(
            Case(timeline, "8 Mill Lane", PRIUS), 4.3, recovery_flags=["electric_or_hybrid"]
        ),
        add_approved_case(Case(timeline, "22 Priory Road", CLIO), 5.4),
        add_approved_case(
            Case(timeline, "58 Alder Road", JAZZ), 3.5, recovery_flags=["restricted_access"]
        ),
    ]
    removal = Removal(timeline, cases, start_days_ago=0.3)
    removal.plan_operation(2.3, "Truck 2", "Bring skates for the Clio. Avoid Mill Lane at 3 pm.")
    removal.start_operation().record_outcome(0.2, first, "collected")

    tomorrow = Removal(timeline, add_approved_cases(timeline, 2.4, 3), start_days_ago=-0.05)
    tomorrow.plan_operation(1.4, "Truck 1", "Collect the compound key from the depot office.")
    later = Removal(timeline, add_approved_cases(timeline, 1.5, 2), start_days_ago=-2.5)
    later.plan_operation(0.95, "Flatbed")


def add_ended_operations(timeline: Timeline) -> None:
    collected, absent, blocked, disputed = cases = add_approved_cases(timeline, 6.3, 4)
    removal = Removal(timeline, cases, start_days_ago=3.9)
    removal.plan_operation(5.5, "Truck 1").start_operation()
    removal.record_outcome(3.8, collected, "collected").record_outcome(3.7, absent, "not_found")
    removal.record_outcome(
        3.6,
        blocked,
        "collection_failed",
        reason_code="access_blocked",
        note="Boxed in by scaffolding until the end of the week.",
    )
    # The crew is offline when the hold removes its last stop, so the collection is late.
    disputed.hold_report(3.55, "owner_objection", "The owner phoned and says it is being repaired.")
    removal.record_outcome(3.45, disputed, "collected")

    cancelled = Removal(timeline, add_approved_cases(timeline, 5.2, 2), start_days_ago=2.9)
    cancelled.plan_operation(4.5, "Flatbed", "Needs the flatbed's winch.").cancel_operation(3.1)


def add_recent_cases(timeline: Timeline) -> None:
    add_new_cases(timeline)
    add_inspected_cases(timeline)
    add_submitted_cases(timeline)
    add_approved_cases(timeline, 0.4, 3)
    occupied = add_approved_case(Case(timeline), 4.4)
    occupied.hold_report(2.7, "vehicle_occupied", "Someone sleeps in it. Outreach will visit.")
    add_open_operations(timeline)
    add_ended_operations(timeline)
    Case(timeline).report_publicly(5.5, has_photo=True).close_report(2.4, "vehicle_absent")
    Case(timeline).report_publicly(6.8, has_photo=True).close_report(4.1, "private_land")
    moved = Case(timeline).report_publicly(13.3).inspect_vehicle(11.6).place_notice(11.55)
    moved.close_report(3.3, "moved_by_owner")
