country: DK
bounds: [8, 54.5, 15.2, 57.8]

credential_schemes:
  - id: dk-miljoezone
    name: Danish miljøzone registration
    kind: registration
    purchase_url: https://miljoezoner.dk/en/
    lead_time_days: 0

rule_sets:
  - id: dk-miljoezone
    zone_defaults:
      required_credential: registration
      credential_scheme_ids: [dk-miljoezone]
      # The cameras accept newer foreign vehicles by their first registration date.
      credential_vehicle_filters:
        - class_in: [truck, bus, coach]
          fuel_in: [diesel]
          plate_country_not_in: [DK]
          first_registered_on_lt: 2015-01-01
        - {
            class_in: [van],
            fuel_in: [diesel],
            plate_country_not_in: [DK],
            first_registered_on_lt: 2016-09-01,
          }
        - {
            class_in: [car],
            fuel_in: [diesel],
            plate_country_not_in: [DK],
            first_registered_on_lt: 2011-01-01,
          }
      penalty_summary: Fine of DKK 12,500 for trucks and buses, and DKK 1,500 for vans and cars.
      source_url: https://miljoezoner.dk/en/
      evidence: source_opened
    rules:
      - id: heavy
        vehicle_classes: [truck, bus, coach, van]
        vehicle_filters: [{ fuel_in: [diesel], gross_weight_t_gt: 3.5, euro_standard_lt: 6 }]
        requires_manual_check: true
        text_summary: Diesels above 3.5 t that are older than Euro 6 may enter only with a particulate filter.
      - id: light
        vehicle_filters: [{ fuel_in: [diesel], euro_standard_lt: 5 }]
        requires_manual_check: true
        text_summary: Diesel cars and vans older than Euro 5 may enter only with a particulate filter.
    exemptions:
      - id: registration
        description: Danish plates and newer foreign vehicles need no registration. Older ones register by the day of entry.
      - id: special-vehicles
        description: Emergency, military and historic vehicles.

zones:
  - slug: dk-copenhagen
    name: Copenhagen miljøzone
    type: municipal
    authority: Københavns Kommune and Frederiksberg Kommune
    rule_sets: [dk-miljoezone]

  - slug: dk-aarhus
    name: Aarhus miljøzone
    type: city
    authority: Aarhus Kommune
    rule_sets: [dk-miljoezone]

  - slug: dk-aalborg
    name: Aalborg miljøzone
    type: city
    authority: Aalborg Kommune
    rule_sets: [dk-miljoezone]

  - slug: dk-odense
    name: Odense miljøzone
    type: city
    authority: Odense Kommune
    rule_sets: [dk-miljoezone]
