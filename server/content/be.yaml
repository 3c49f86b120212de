country: BE
bounds: [2.5, 49.4, 6.5, 51.6]

credential_schemes:
  - id: be-brussels
    name: Brussels LEZ registration
    kind: registration
    purchase_url: https://lez.brussels/
    lead_time_days: 0
  - id: be-flanders
    name: Antwerp and Ghent LEZ registration
    kind: registration
    purchase_url: https://www.slimnaarantwerpen.be/nl/lez
    lead_time_days: 0

rule_sets:
  - id: be-flanders-lez
    zone_defaults:
      required_credential: registration
      credential_scheme_ids: [be-flanders]
      credential_vehicle_filters: &foreign-plates [{ plate_country_not_in: [BE, NL] }]
      penalty_summary: Fine of €150, rising to €350 for repeat offences.
    rules:
      - id: diesel
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 5
        charge_summary: A limited number of paid day passes is available. Euro 4 diesels can buy a longer permit.
        text_summary: Diesels need Euro 5 or newer.
      - id: petrol
        vehicle_filters: [{ fuel_in: [petrol, gas] }]
        min_euro_standard: 2
        charge_summary: A limited number of paid day passes is available.
        text_summary: Petrol and gas vehicles need Euro 2 or newer.
    exemptions:
      - id: local-plates
        description: Belgian and Dutch plates need no registration. All others do, even if the vehicle meets the standard.
      - id: special-vehicles
        description: Emergency vehicles and some vehicles adapted for disabled people, after registration.

zones:
  - slug: be-brussels
    name: Brussels LEZ
    type: municipal
    authority: Brussels-Capital Region
    source_url: https://lez.brussels/
    required_credential: registration
    credential_scheme_ids: [be-brussels]
    credential_vehicle_filters: *foreign-plates
    penalty_summary: Fine of €350 for a banned vehicle, and €150 for a missing registration.
    rules:
      - id: diesel
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 6
        charge_summary: &brussels-day-pass A day pass costs €35, or €50 for a truck. Up to 24 a year.
        text_summary: Diesels need Euro 6. The Ring motorway is outside the zone.
      - id: petrol
        vehicle_filters: [{ fuel_in: [petrol, gas] }]
        min_euro_standard: 3
        charge_summary: *brussels-day-pass
        text_summary: Petrol and gas vehicles need Euro 3 or newer.
      - id: heavy-petrol
        vehicle_filters: [{ fuel_in: [petrol, gas], gross_weight_t_gt: 3.5, euro_standard_lt: 6 }]
        requires_manual_check: true
        text_summary: The limit for petrol and gas vehicles above 3.5 t is not confirmed. Check yours at lez.brussels.
      - id: step-2028
        vehicle_filters: [{ fuel_in: [diesel] }, { fuel_in: [petrol, gas], euro_standard_lt: 6 }]
        valid_from: 2028-01-01
        requires_manual_check: true
        text_summary: Stricter limits are planned, which also bar early Euro 6 diesels. Check your vehicle at lez.brussels.
      - id: step-2030
        vehicle_filters: [{ fuel_in: [petrol, gas] }]
        valid_from: 2030-01-01
        requires_manual_check: true
        text_summary: Early Euro 6 petrol and gas vehicles are due to be barred too. Check your vehicle at lez.brussels.
      - id: diesel-cars-2030
        vehicle_classes: [car]
        vehicle_filters: [{ fuel_in: [diesel] }]
        valid_from: 2030-01-01
        fuels_allowed: [petrol, gas, electric, hydrogen]
        text_summary: Diesel cars are no longer admitted.
    exemptions:
      - id: local-plates
        description: Belgian and Dutch plates need no registration. For all others it is free and lasts three years.
      - id: special-vehicles
        description: Emergency vehicles, historic vehicles and vehicles adapted for disabled people, on request.

  - slug: be-antwerp
    name: Antwerp LEZ
    type: city
    authority: Stad Antwerpen
    source_url: https://www.slimnaarantwerpen.be/nl/lez
    rule_sets: [be-flanders-lez]

  - slug: be-ghent
    name: Ghent LEZ
    type: city
    authority: Stad Gent
    source_url: https://stad.gent/nl/mobiliteit-openbare-werken/lage-emissiezone
    rule_sets: [be-flanders-lez]
