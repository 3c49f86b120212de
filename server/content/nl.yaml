country: NL
bounds: [3.3, 50.7, 7.3, 53.6]

vehicle_groups:
  light-diesel: &light-diesel
    - { fuel_in: [diesel], gross_weight_t_lte: 3.5 }
    - { fuel_in: [diesel], class_in: [car] }

credential_schemes:
  - id: nl-maasvlakte
    name: Maasvlakte registration
    kind: registration
    purchase_url: https://www.rotterdam.nl/loket/vehicle-registration-exemptions-maasvlakte/

rule_sets:
  - id: nl-milieuzone
    zone_defaults:
      penalty_summary: Fine of about €320 for trucks and coaches, and €130 for vans and cars.
      source_url: https://www.milieuzones.nl/english
      evidence: source_opened
    rules:
      - id: trucks
        vehicle_classes: [truck, van]
        vehicle_filters: [{ fuel_in: [diesel], gross_weight_t_gt: 3.5 }]
        min_euro_standard: 6
        text_summary: Diesel goods vehicles above 3.5 t need Euro 6.
    exemptions:
      - id: special-vehicles
        description: Vehicles over 40 years old, wheelchair vehicles, and some special trucks up to 12 years old.

  - id: nl-coaches-euro-6
    rules:
      - id: coaches
        vehicle_classes: [bus, coach]
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 6
        text_summary: Diesel buses and coaches need Euro 6.

  - id: nl-coaches-unconfirmed
    rules:
      - id: coaches
        vehicle_classes: [bus, coach]
        vehicle_filters: [{ fuel_in: [diesel], euro_standard_lt: 6 }]
        requires_manual_check: true
        text_summary: Where the zone sign shows a bus, diesel buses and coaches need Euro 6. Check with the city.

  - id: nl-light-diesel-euro-4
    rules:
      - id: light-diesel
        vehicle_filters: *light-diesel
        min_euro_standard: 4
        text_summary: Diesel cars and vans need Euro 4 or newer.
      - id: euro-4-unconfirmed
        vehicle_filters: [{ fuel_in: [diesel], gross_weight_t_lte: 3.5, euro_standard_lt: 5 }]
        valid_from: 2027-01-01
        requires_manual_check: true
        text_summary: The city may have raised the limit to Euro 5. With a Euro 4 diesel, check the zone sign.

  - id: nl-light-diesel-euro-5
    rules:
      - id: light-diesel
        vehicle_filters: *light-diesel
        min_euro_standard: 5
        text_summary: Diesel cars and vans need Euro 5 or newer.

  # Van rules select by class as well as by weight: a trailer can take a van's gross weight above 3.5 t.
  - id: nl-zero-emission-zone
    zone_defaults:
      penalty_summary: Fine of €320 for trucks and €130 for vans.
      source_url: https://www.opwegnaarzes.nl/bedrijven/toegangsregels
      evidence: source_opened
    rules:
      - id: new-vehicles
        vehicle_classes: &goods [truck, van]
        vehicle_filters: [{ first_registered_on_gte: 2025-01-01 }]
        fuels_allowed: &zero-emission [electric, hydrogen]
        text_summary: Vans and trucks first registered in 2025 or later must be electric or hydrogen.
      - id: euro-6
        vehicle_classes: *goods
        vehicle_filters: [{ gross_weight_t_gt: 3.5 }]
        min_euro_standard: 6
        text_summary: Trucks need Euro 6, whatever their fuel.
      - id: trucks-before-2017
        vehicle_classes: *goods
        vehicle_filters: [{ gross_weight_t_gt: 3.5, first_registered_on_lt: 2017-01-01 }]
        fuels_allowed: *zero-emission
        text_summary: Trucks first registered before 2017 are barred, even with Euro 6.
      - id: vans-euro-5
        vehicle_classes: *goods
        vehicle_filters: &up-to-3-5-t [{ gross_weight_t_lte: 3.5 }]
        valid_to: 2026-12-31
        min_euro_standard: 5
        text_summary: Vans need Euro 5 or newer.
      - id: vans-euro-6
        vehicle_classes: *goods
        vehicle_filters: *up-to-3-5-t
        valid_from: 2027-01-01
        min_euro_standard: 6
        text_summary: Vans need Euro 6.
      - id: vans-2028
        vehicle_classes: *goods
        vehicle_filters:
          - { fuel_in: &combustion [diesel, petrol, gas, hybrid], gross_weight_t_lte: 3.5 }
          - { fuel_in: *combustion, class_in: [van] }
        valid_from: 2028-01-01
        valid_to: 2028-12-31
        requires_manual_check: true
        text_summary: Access for Euro 6 vans was due to end in 2028. An extension of one year is planned but not confirmed.
      - id: rigid-trucks-2028
        vehicle_classes: *goods
        vehicle_filters:
          [{ fuel_in: *combustion, gross_weight_t_gt: 3.5, first_registered_on_lt: 2020-01-01 }]
        valid_from: 2028-01-01
        valid_to: 2029-12-31
        requires_manual_check: true
        text_summary: Of the trucks first registered from 2017 to 2019, only tractor units are still admitted.
      - id: vans-2029
        vehicle_classes: *goods
        vehicle_filters: [{ gross_weight_t_lte: 3.5 }, { class_in: [van] }]
        valid_from: 2029-01-01
        valid_to: 2029-12-31
        fuels_allowed: *zero-emission
        text_summary: Vans must be electric or hydrogen.
      - id: all-2030
        vehicle_classes: *goods
        valid_from: 2030-01-01
        fuels_allowed: *zero-emission
        text_summary: All vans and trucks must be electric or hydrogen.
    exemptions:
      - id: day-exemptions
        description: A vehicle can get 12 day exemptions a year in each city. Apply before you enter.
      - id: special-vehicles
        description: Some special trucks and plug-in hybrid trucks get longer. Foreign vehicles register with the RDW first.

  - id: nl-zero-emission-planned
    rules:
      - id: planned
        vehicle_classes: *goods
        vehicle_filters: [{ fuel_in: *combustion }]
        requires_manual_check: true
        text_summary: The city plans a zero-emission zone for vans and trucks here. Check whether it has started.

# A zero-emission zone inside a milieuzone repeats its limits for cars and coaches, which apply there too.
zones:
  - slug: nl-amsterdam
    name: Amsterdam milieuzone
    type: city
    authority: Gemeente Amsterdam
    rule_sets:
      - nl-milieuzone
      - nl-coaches-euro-6
      - nl-light-diesel-euro-5
      - { id: nl-zero-emission-planned, valid_from: 2028-01-01 }

  - slug: nl-arnhem
    name: Arnhem milieuzone
    type: city
    authority: Gemeente Arnhem
    rule_sets: [nl-milieuzone, nl-coaches-unconfirmed, nl-light-diesel-euro-5]

  - slug: nl-breda
    name: Breda milieuzone
    type: city
    authority: Gemeente Breda
    rule_sets:
      - nl-milieuzone
      - nl-coaches-unconfirmed
      - { id: nl-zero-emission-planned, valid_from: 2029-01-01 }

  - slug: nl-haarlem
    name: Haarlem milieuzone
    type: city
    authority: Gemeente Haarlem
    rule_sets: [nl-milieuzone, nl-coaches-unconfirmed]

  - slug: nl-rijswijk
    name: Rijswijk milieuzone
    type: city
    authority: Gemeente Rijswijk
    rule_sets: [nl-milieuzone, nl-coaches-unconfirmed]

  - slug: nl-the-hague
    name: The Hague milieuzone
    type: city
    authority: Gemeente Den Haag
    rule_sets: [nl-milieuzone, nl-coaches-euro-6, nl-light-diesel-euro-4]

  - slug: nl-utrecht
    name: Utrecht milieuzone
    type: city
    authority: Gemeente Utrecht
    rule_sets: [nl-milieuzone, nl-coaches-euro-6, nl-light-diesel-euro-5]

  - slug: nl-maasvlakte
    name: Rotterdam Maasvlakte
    type: municipal
    authority: Gemeente Rotterdam
    rule_sets: [nl-milieuzone]
    source_url: https://www.rotterdam.nl/loket/vehicle-registration-exemptions-maasvlakte/
    penalty_summary: Fine of up to €2,250 for a company whose foreign truck is not registered.
    required_credential: registration
    credential_scheme_ids: [nl-maasvlakte]
    credential_vehicle_filters:
      [{ class_in: [truck, van], gross_weight_t_gt: 3.5, plate_country_not_in: [NL] }]

  - slug: nl-alphen-zez
    name: Alphen zero-emission zone
    type: city
    authority: Gemeente Alphen aan den Rijn
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2027-01-01
    evidence: recalled

  - slug: nl-amersfoort-zez
    name: Amersfoort zero-emission zone
    type: city
    authority: Gemeente Amersfoort
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2025-01-01

  - slug: nl-amsterdam-zez
    name: Amsterdam zero-emission zone
    type: city
    authority: Gemeente Amsterdam
    rule_sets: [nl-zero-emission-zone, nl-coaches-euro-6, nl-light-diesel-euro-5]
    valid_from: 2025-01-01
    rules:
      - id: heavy-coaches
        vehicle_classes: [bus, coach]
        vehicle_filters: [{ gross_weight_t_gt: 7.5 }]
        requires_manual_check: true
        text_summary: Coaches above 7.5 t need a permit inside the S100, except on a few set routes.
      - id: heavy-trucks
        vehicle_classes: *goods
        vehicle_filters: [{ gross_weight_t_gt: 7.5 }]
        requires_manual_check: true
        text_summary: Trucks above 7.5 t need a weight permit inside the S100, whatever their fuel. Above 30 t it is rarely granted.

  - slug: nl-arnhem-zez
    name: Arnhem zero-emission zone
    type: city
    authority: Gemeente Arnhem
    rule_sets: [nl-zero-emission-zone, nl-coaches-unconfirmed, nl-light-diesel-euro-5]
    valid_from: 2026-06-01

  - slug: nl-assen-zez
    name: Assen zero-emission zone
    type: city
    authority: Gemeente Assen
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2025-01-01

  - slug: nl-delft-zez
    name: Delft zero-emission zone
    type: city
    authority: Gemeente Delft
    rule_sets: [nl-zero-emission-zone, nl-coaches-unconfirmed]
    valid_from: 2025-01-01

  - slug: nl-den-bosch-zez
    name: Den Bosch zero-emission zone
    type: city
    authority: Gemeente 's-Hertogenbosch
    rule_sets: [nl-zero-emission-zone, nl-coaches-unconfirmed]
    valid_from: 2025-03-01

  - slug: nl-dordrecht-zez
    name: Dordrecht zero-emission zone
    type: city
    authority: Gemeente Dordrecht
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2026-01-01

  - slug: nl-eindhoven-zez
    name: Eindhoven zero-emission zone
    type: city
    authority: Gemeente Eindhoven
    rule_sets: [nl-zero-emission-zone, nl-coaches-unconfirmed]
    valid_from: 2025-01-01

  - slug: nl-enschede-zez
    name: Enschede zero-emission zone
    type: city
    authority: Gemeente Enschede
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2025-07-01

  - slug: nl-gouda-zez
    name: Gouda zero-emission zone
    type: city
    authority: Gemeente Gouda
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2025-01-01

  - slug: nl-groningen-zez
    name: Groningen zero-emission zone
    type: city
    authority: Gemeente Groningen
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2025-04-01

  - slug: nl-haarlem-zez
    name: Haarlem zero-emission zone
    type: city
    authority: Gemeente Haarlem
    rule_sets: [nl-zero-emission-zone, nl-coaches-unconfirmed]
    valid_from: 2025-06-01

  - slug: nl-leiden-zez
    name: Leiden zero-emission zone
    type: city
    authority: Gemeente Leiden
    rule_sets: [nl-zero-emission-zone, nl-coaches-unconfirmed]
    valid_from: 2025-01-01

  - slug: nl-maastricht-zez
    name: Maastricht zero-emission zone
    type: city
    authority: Gemeente Maastricht
    rule_sets: [nl-zero-emission-zone, nl-coaches-unconfirmed]
    valid_from: 2025-01-01

  - slug: nl-nijmegen-zez
    name: Nijmegen zero-emission zone
    type: city
    authority: Gemeente Nijmegen
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2025-01-01

  - slug: nl-rotterdam-zez
    name: Rotterdam zero-emission zone
    type: city
    authority: Gemeente Rotterdam
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2025-01-01

  - slug: nl-schiphol-zez
    name: Schiphol zero-emission zone
    type: city
    authority: Gemeente Haarlemmermeer
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2026-01-01

  - slug: nl-the-hague-zez
    name: The Hague zero-emission zone
    type: city
    authority: Gemeente Den Haag
    rule_sets: [nl-zero-emission-zone, nl-coaches-euro-6, nl-light-diesel-euro-4]
    valid_from: 2025-01-01

  - slug: nl-tilburg-zez
    name: Tilburg zero-emission zone
    type: city
    authority: Gemeente Tilburg
    rule_sets: [nl-zero-emission-zone, nl-coaches-unconfirmed]
    valid_from: 2025-01-01

  - slug: nl-utrecht-zez
    name: Utrecht zero-emission zone
    type: city
    authority: Gemeente Utrecht
    rule_sets: [nl-zero-emission-zone, nl-coaches-euro-6, nl-light-diesel-euro-5]
    valid_from: 2025-01-01

  - slug: nl-venlo-zez
    name: Venlo zero-emission zone
    type: city
    authority: Gemeente Venlo
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2027-01-01
    evidence: recalled

  - slug: nl-zwolle-zez
    name: Zwolle zero-emission zone
    type: city
    authority: Gemeente Zwolle
    rule_sets: [nl-zero-emission-zone]
    valid_from: 2025-01-01

  - slug: nl-delft
    name: Delft milieuzone
    type: city
    authority: Gemeente Delft
    rule_sets: [nl-milieuzone, nl-coaches-unconfirmed]

  - slug: nl-den-bosch
    name: Den Bosch milieuzone
    type: city
    authority: Gemeente 's-Hertogenbosch
    rule_sets: [nl-milieuzone, nl-coaches-unconfirmed]

  - slug: nl-leiden
    name: Leiden milieuzone
    type: city
    authority: Gemeente Leiden
    rule_sets: [nl-milieuzone, nl-coaches-unconfirmed]

  - slug: nl-maastricht
    name: Maastricht milieuzone
    type: city
    authority: Gemeente Maastricht
    rule_sets: [nl-milieuzone, nl-coaches-unconfirmed]

  - slug: nl-tilburg
    name: Tilburg milieuzone
    type: city
    authority: Gemeente Tilburg
    rule_sets: [nl-milieuzone, nl-coaches-unconfirmed]
