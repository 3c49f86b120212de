country: PT
bounds: [-9.6, 36.9, -6.1, 42.2]

rule_sets:
  - id: pt-lisbon-zer
    zone_defaults:
      authority: Câmara Municipal de Lisboa
      penalty_summary: A traffic fine.
      source_url: https://www.lisboa.pt/
    rules:
      - id: current-limit
        vehicle_filters: [{ fuel_in: [diesel, petrol], euro_standard_lt: 5 }]
        active_weekdays: &weekdays [1, 2, 3, 4, 5]
        time_window: &hours Mon–Fri 07:00–21:00
        requires_manual_check: true
        text_summary: The known limits date from 2015 and may have been raised. With a vehicle older than Euro 5, check with the city.
    exemptions:
      - id: special-vehicles
        description: Gas, emergency and historic vehicles, residents, and transport of disabled people.

zones:
  - slug: pt-lisbon-zone-1
    name: Lisbon ZER zone 1
    type: city
    rule_sets: [pt-lisbon-zer]
    rules:
      - id: euro-standard
        vehicle_filters: &diesel-and-petrol [{ fuel_in: [diesel, petrol] }]
        min_euro_standard: 3
        active_weekdays: *weekdays
        time_window: *hours
        text_summary: Diesel and petrol vehicles need at least Euro 3 on Avenida da Liberdade and in the Baixa.
      - id: heavy-vehicles
        vehicle_filters: [{ gross_weight_t_gt: 3.5 }]
        requires_manual_check: true
        text_summary: Vehicles above 3.5 t may be kept out of the Baixa by day. Check with the city.

  - slug: pt-lisbon-zone-2
    name: Lisbon ZER zone 2
    type: city
    rule_sets: [pt-lisbon-zer]
    rules:
      - id: euro-standard
        vehicle_filters: *diesel-and-petrol
        min_euro_standard: 2
        active_weekdays: *weekdays
        time_window: *hours
        text_summary: Diesel and petrol vehicles need at least Euro 2.
