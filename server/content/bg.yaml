country: BG
bounds: [22.3, 41.2, 28.7, 44.3]

rule_sets:
  - id: bg-sofia
    zone_defaults:
      authority: Sofia Municipality
      penalty_summary: Fine of about €25 to €100 for a person, and €500 to €1,000 for a company.
      source_url: https://www.sofia.bg/
    rules:
      - id: eco-groups
        vehicle_filters: [{ fuel_in: [diesel], euro_standard_lt: 6 }, { euro_standard_lt: 5 }]
        active_months: [12, 1, 2]
        requires_manual_check: true
        text_summary: From December to February, cars and vans in the lowest Bulgarian eco groups are barred. Check your vehicle's group.
      - id: heavy-vehicles
        vehicle_filters: [{ gross_weight_t_gt: 3.5 }]
        requires_manual_check: true
        text_summary: The rules for vehicles above 3.5 t are not confirmed. They may need a permit for the centre.
    exemptions:
      - id: boundary
        description: The boulevards that form the ring are outside the zone.

zones:
  - slug: bg-sofia-small-ring
    name: Sofia small ring
    type: city
    rule_sets: [bg-sofia]

  - slug: bg-sofia-large-ring
    name: Sofia large ring
    type: city
    rule_sets: [bg-sofia]
