country: GR
bounds: [19.3, 34.8, 29.7, 41.8]

zones:
  - slug: gr-athens
    name: Athens inner ring
    type: city
    authority: Hellenic Police
    source_url: https://daktylios.gov.gr/
    penalty_summary: Fine of €100.
    rules:
      - id: odd-even
        vehicle_filters: [{ gross_weight_t_lte: 2.2 }, { class_in: [car] }]
        active_months: [10, 11, 12, 1, 2, 3, 4, 5, 6, 7]
        active_weekdays: [1, 2, 3, 4, 5]
        time_window: Mon–Thu 07:00–20:00, Fri 07:00–15:00
        requires_manual_check: true
        text_summary: From October to July, odd plates enter on odd dates and even plates on even dates, unless you have a low-emission permit.
      - id: heavier-vehicles
        vehicle_classes: [truck, bus, coach, van]
        vehicle_filters: [{ gross_weight_t_gt: 2.2 }]
        requires_manual_check: true
        text_summary: Heavier vehicles face age limits and delivery hours that are not confirmed. Check before you enter.
    exemptions:
      - id: foreign-cars
        description: Cars with foreign plates are exempt for their first 40 days in Greece.
