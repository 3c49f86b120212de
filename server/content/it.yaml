country: IT
bounds: [6.6, 35.4, 18.6, 47.1]

vehicle_groups:
  diesel-up-to-euro-5: &diesel-up-to-euro-5 [{ fuel_in: [diesel], euro_standard_lt: 6 }]
  older-vehicles: &older-vehicles
    - { fuel_in: [diesel], euro_standard_lt: 6 }
    - { fuel_in: [petrol, gas], euro_standard_lt: 4 }

rule_sets:
  - id: it-city
    zone_defaults:
      penalty_summary: Fine of €168 to €679.
    exemptions:
      - id: special-vehicles
        description: Emergency vehicles, scheduled public transport and vehicles for disabled people.

  - id: it-po-valley
    zone_defaults:
      has_daily_notices: true
    rules:
      - id: winter-diesel
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 5
        active_months: [10, 11, 12, 1, 2, 3]
        active_weekdays: &weekdays [1, 2, 3, 4, 5]
        time_window: Mon–Fri, daytime
        text_summary: In the winter season, diesels need at least Euro 5.
      - id: older-vehicles
        vehicle_filters: *older-vehicles
        requires_manual_check: true
        text_summary: A ban on Euro 5 diesels was due in October 2026 but is not confirmed. Older vehicles face limits too. Check the city's current order.
    exemptions:
      - id: move-in
        description: A Move-In tracker gives older vehicles a yearly mileage allowance, except on smog days.

  - id: it-milan
    zone_defaults:
      authority: Comune di Milano
    rules:
      - id: diesel
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 6
        text_summary: Diesels need Euro 6.
      - id: petrol
        vehicle_filters: [{ fuel_in: [petrol] }]
        min_euro_standard: 3
        text_summary: Petrol vehicles need at least Euro 3.
      - id: older-petrol-and-gas
        vehicle_filters: [{ fuel_in: [petrol, gas], euro_standard_lt: 4 }]
        requires_manual_check: true
        text_summary: Euro 3 petrol vehicles are being phased out, and older gas vehicles may be barred. Check your plate with the city.
      - id: blind-spot-sensors
        vehicle_classes: [truck, bus, coach, van]
        vehicle_filters: [{ gross_weight_t_gt: 3.5 }, { class_in: [bus, coach] }]
        requires_manual_check: true
        text_summary: Trucks, buses and coaches need blind-spot sensors and a warning sticker. Trucks longer than 12 m need a permit.
    exemptions:
      - id: filter
        description: Some Euro 5 trucks and coaches with a high-grade particulate filter are still admitted.

notice_templates:
  - id: it-turin-orange
    zones: [it-turin]
    kind: weather_restriction
    severity: ban
    vehicle_filters: *diesel-up-to-euro-5
    time_window: 08:00–19:00
    summary: Orange smog level. Diesels up to Euro 5 may not drive in the city, even with a Move-In tracker.

  - id: it-bologna-emergency
    zones: [it-bologna]
    kind: weather_restriction
    severity: ban
    vehicle_filters: *diesel-up-to-euro-5
    time_window: 08:30–18:30
    summary: Smog emergency measures. Diesels up to Euro 5 may not drive in the built-up area.

  - id: it-rome-ecological-sunday
    zones: [it-rome]
    kind: temporary_ban
    severity: ban
    vehicle_filters: [{ fuel_in: [diesel] }, { fuel_in: [petrol, gas], euro_standard_lt: 6 }]
    time_window: 07:30–12:30, 16:30–20:30
    summary: Ecological Sunday. All diesels, Euro 6 included, and older petrol vehicles are barred from the Fascia Verde.

zones:
  - slug: it-milan-area-b
    name: Milan Area B
    type: municipal
    source_url: https://www.comune.milano.it/aree-tematiche/mobilita/area-b
    evidence: source_opened
    has_daily_notices: true
    rule_sets:
      - it-city
      - &milan-hours { id: it-milan, active_weekdays: *weekdays, time_window: Mon–Fri 07:30–19:30 }
    rules:
      - id: step-2028
        vehicle_filters: [{ fuel_in: [diesel] }, { fuel_in: [petrol], euro_standard_lt: 5 }]
        valid_from: 2028-10-01
        active_weekdays: *weekdays
        time_window: Mon–Fri 07:30–19:30
        requires_manual_check: true
        text_summary: Euro 6 diesels and Euro 4 petrol vehicles are due to be phased out. Check your plate with the city.
      - &lombardy-weekends
        id: winter-weekends
        vehicle_filters: [{ fuel_in: [diesel], euro_standard_lt: 6 }, { euro_standard_lt: 2 }]
        active_weekdays: [6, 7]
        requires_manual_check: true
        text_summary: Lombardy's own limits on older vehicles can apply at weekends. Check the regional rules.

  - slug: it-milan-area-c
    name: Milan Area C
    type: city
    source_url: https://www.comune.milano.it/aree-tematiche/mobilita/area-c
    rule_sets: [it-city, *milan-hours]
    rules:
      - id: ticket
        active_weekdays: *weekdays
        time_window: Mon–Fri 07:30–19:30
        requires_manual_check: true
        charge_summary: €7.50 a day. Coaches pay more, by length.
        text_summary: Most vehicles need a day ticket. Vehicles longer than 7.5 m need a special permit.
      - *lombardy-weekends

  - slug: it-turin
    name: Turin anti-smog zone
    type: municipal
    authority: Città di Torino
    source_url: https://www.comune.torino.it/
    evidence: source_opened
    rule_sets: [it-city, it-po-valley]

  - slug: it-bologna
    name: Bologna anti-smog zone
    type: municipal
    authority: Comune di Bologna
    source_url: https://www.comune.bologna.it/
    rule_sets: [it-city, it-po-valley]

  - slug: it-padua
    name: Padua anti-smog zone
    type: municipal
    authority: Comune di Padova
    source_url: https://www.comune.padova.it/
    rule_sets: [it-city, it-po-valley]

  - slug: it-rome
    name: Rome Fascia Verde
    type: city
    authority: Roma Capitale
    source_url: https://romamobilita.it/
    has_daily_notices: true
    rule_sets: [it-city]
    rules:
      - id: diesel
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 4
        active_weekdays: &monday-to-saturday [1, 2, 3, 4, 5, 6]
        time_window: Mon–Sat, all day
        text_summary: Diesels need at least Euro 4, except on public holidays.
      - id: petrol
        vehicle_filters: [{ fuel_in: [petrol, gas] }]
        min_euro_standard: 3
        active_weekdays: *monday-to-saturday
        time_window: Mon–Sat, all day
        text_summary: Petrol and gas vehicles need at least Euro 3, except on public holidays.
      - id: current-order
        vehicle_filters: *older-vehicles
        requires_manual_check: true
        text_summary: The city renews its order each November, and the latest one is not confirmed. Check it for this vehicle.
      - id: coaches
        vehicle_classes: [bus, coach]
        requires_manual_check: true
        text_summary: Tourist coaches need a paid ZTL Bus permit. The historic centre is closed to them.

  - slug: it-florence
    name: Florence Scudo Verde
    type: city
    authority: Comune di Firenze
    source_url: https://www.comune.firenze.it/
    rule_sets: [it-city]
    rules:
      - id: not-established
        requires_manual_check: true
        text_summary: Cameras enforce emission limits, and coaches and heavy trucks need a permit. The details are not confirmed, so check with the city.
