country: NO
bounds: [4.5, 57.9, 31.2, 71.2]

notice_templates:
  - id: no-oslo-diesel-ban
    zones: [no-oslo]
    kind: temporary_ban
    severity: ban
    vehicle_filters:
      - { fuel_in: [diesel], gross_weight_t_lte: 3.5 }
      - { fuel_in: [diesel], class_in: [car, van] }
      - { fuel_in: [diesel], euro_standard_lt: 6 }
    time_window: 06:00–22:00
    summary: Diesel ban on municipal roads. The E6, E18 and Ring 3 stay open. Euro 6 vehicles above 3.5 t are exempt, and commercial trips may be.

zones:
  - slug: no-oslo
    name: Oslo diesel ban area
    type: municipal
    authority: Oslo kommune
    source_url: https://www.oslo.kommune.no/english/street-transport-and-parking/temporary-ban-on-diesel-vehicles/
    evidence: source_opened
    has_daily_notices: true
    penalty_summary: Fine of NOK 1,500.
    rules:
      - id: temporary-ban
        is_informational: true
        text_summary: On days of heavy pollution the city can ban diesels from municipal roads, with 24 hours' notice. Road tolls are separate.
    exemptions:
      - id: commercial
        description: Earlier bans spared commercial trips, public transport and Euro 6 heavy vehicles.
