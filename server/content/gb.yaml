country: GB
bounds: [-8.7, 49.8, 1.8, 60.9]

# Goods vehicles are heavy above 3.5 t, buses and coaches above 5 t.
vehicle_groups:
  heavy: &heavy
    - { class_in: [truck, van], gross_weight_t_gt: 3.5 }
    - { class_in: [bus, coach], gross_weight_t_gt: 5 }
  light-diesel: &light-diesel
    - { fuel_in: [diesel], class_in: [truck, van], gross_weight_t_lte: 3.5 }
    - { fuel_in: [diesel], class_in: [bus, coach], gross_weight_t_lte: 5 }
  light-petrol: &light-petrol
    - { fuel_in: [petrol, gas], class_in: [truck, van], gross_weight_t_lte: 3.5 }
    - { fuel_in: [petrol, gas], class_in: [bus, coach], gross_weight_t_lte: 5 }

credential_schemes:
  - id: gb-tfl
    name: TfL registration for non-UK plates
    kind: registration
    purchase_url: https://tfl.gov.uk/modes/driving/low-emission-zone/your-vehicle-and-lez
    lead_time_days: 10
  - id: gb-dvs
    name: London HGV safety permit
    kind: registration
    purchase_url: https://tfl.gov.uk/info-for/deliveries-in-london/delivering-safely/direct-vision-in-heavy-goods-vehicles
    lead_time_days: 28

rule_sets:
  - id: gb-heavy-vehicles
    rules:
      - id: heavy
        vehicle_classes: &commercial [truck, bus, coach, van]
        vehicle_filters: *heavy
        min_euro_standard: 6
        text_summary: Goods vehicles above 3.5 t, and buses and coaches above 5 t, need Euro 6 to enter free of charge.

  - id: gb-vans
    rules:
      - id: diesel
        vehicle_classes: *commercial
        vehicle_filters: *light-diesel
        min_euro_standard: 6
        text_summary: Diesel vans and minibuses need Euro 6 to enter free of charge.
      - id: petrol
        vehicle_classes: *commercial
        vehicle_filters: *light-petrol
        min_euro_standard: 4
        text_summary: Petrol and gas vans and minibuses need Euro 4 or newer to enter free of charge.

  - id: gb-cars
    rules:
      - id: diesel
        vehicle_classes: [car]
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 6
        text_summary: Diesel cars need Euro 6 to enter free of charge.
      - id: petrol
        vehicle_classes: [car]
        vehicle_filters: [{ fuel_in: [petrol, gas] }]
        min_euro_standard: 4
        text_summary: Petrol and gas cars need Euro 4 or newer to enter free of charge.

  - id: gb-clean-air-zone
    zone_defaults:
      penalty_summary: Penalty of £120 if the charge is not paid within 6 days.
      source_url: https://www.gov.uk/clean-air-zones
    exemptions:
      - id: special-vehicles
        description: Historic, military and disabled tax class vehicles, and those with an accredited retrofit.

  - id: gb-clean-air-zone-taxis
    rules:
      - id: taxis
        vehicle_classes: [car]
        is_informational: true
        text_summary: Private cars are not charged. Taxis and private hire cars pay unless they are Euro 6 diesel or Euro 4 petrol.

  - id: gb-scottish-lez
    zone_defaults:
      penalty_summary: Penalty of £60. It doubles with each repeat, up to £480 for cars and vans and £960 for heavy vehicles.
      source_url: https://lowemissionzones.scot/about/how-they-work
      evidence: source_opened
    rules:
      - id: diesel
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 6
        text_summary: Diesels need Euro 6. You cannot pay to enter.
      - id: petrol
        vehicle_filters: [{ fuel_in: [petrol, gas] }]
        min_euro_standard: 4
        text_summary: Petrol and gas vehicles need Euro 4 or newer. You cannot pay to enter.
      - id: heavy-petrol
        vehicle_filters: [{ fuel_in: [petrol, gas], gross_weight_t_gt: 3.5, euro_standard_lt: 6 }]
        requires_manual_check: true
        text_summary: For a petrol or gas vehicle above 3.5 t that is older than Euro 6, use the official vehicle checker.
    exemptions:
      - id: special-vehicles
        description: Emergency, military, historic and showmen's vehicles, and registered Blue Badge holders.

zones:
  - slug: gb-london-lez
    name: London LEZ
    type: municipal
    authority: Transport for London
    source_url: https://tfl.gov.uk/modes/driving/low-emission-zone/your-vehicle-and-lez
    evidence: source_opened
    required_credential: registration
    credential_scheme_ids: [gb-tfl]
    credential_vehicle_filters: [{ class_in: *commercial, plate_country_not_in: [GB] }]
    penalty_summary: Penalty of £500 to £2,000 a day. A non-UK vehicle that is not registered is charged even if it meets the standard.
    rule_sets:
      - id: gb-heavy-vehicles
        charge_summary: £100 a day for Euro 4 and 5, and £300 for older vehicles.
    rules:
      - id: light-diesel
        vehicle_classes: *commercial
        vehicle_filters: *light-diesel
        min_euro_standard: 3
        charge_summary: £100 a day.
        text_summary: Diesel vans and minibuses need Euro 3 or newer. The stricter ULEZ applies to them as well.
    exemptions:
      - id: special-vehicles
        description: Historic, military and showmen's vehicles, and those with an approved retrofit.

  - slug: gb-london-ulez
    name: London ULEZ
    type: municipal
    outline: gb-london-lez
    authority: Transport for London
    source_url: https://tfl.gov.uk/modes/driving/ultra-low-emission-zone
    required_credential: registration
    credential_scheme_ids: [gb-tfl]
    credential_vehicle_filters: [{ plate_country_not_in: [GB] }]
    penalty_summary: Penalty of £180 if the charge is not paid. The central Congestion Charge is separate.
    rule_sets:
      - { id: gb-vans, charge_summary: &ulez-charge '£12.50 a day, except on 25 December.' }
      - { id: gb-cars, charge_summary: *ulez-charge }
      - id: gb-heavy-vehicles
        charge_summary: Heavy vehicles pay the London LEZ charge instead, which is £100 or £300 a day.
    exemptions:
      - id: special-vehicles
        description: Historic and military vehicles, London taxis, and some vehicles for disabled people.

  - slug: gb-london-dvs
    name: London HGV safety permit
    type: municipal
    outline: gb-london-lez
    authority: Transport for London
    source_url: https://tfl.gov.uk/info-for/deliveries-in-london/delivering-safely/direct-vision-in-heavy-goods-vehicles
    evidence: source_opened
    required_credential: registration
    credential_scheme_ids: [gb-dvs]
    credential_vehicle_filters: [{ class_in: [truck, van], gross_weight_t_gt: 12 }]
    penalty_summary: Penalty of £550, or £275 if paid within 14 days.
    rules:
      - id: permit
        vehicle_classes: [truck]
        vehicle_filters: [{ gross_weight_t_gt: 12 }]
        is_informational: true
        text_summary: Trucks above 12 t need a free safety permit. It takes three Direct Vision stars or the Progressive Safe System.
      - id: lorry-control
        vehicle_classes: [truck]
        vehicle_filters: [{ gross_weight_t_gt: 18 }]
        is_informational: true
        text_summary: At night and at weekends, most streets also need a London Lorry Control permission above 18 t.
    exemptions:
      - id: special-vehicles
        description: Emergency, military and some special-purpose vehicles.

  - slug: gb-bath
    name: Bath Clean Air Zone
    type: city
    authority: Bath and North East Somerset Council
    evidence: source_opened
    rule_sets:
      - gb-clean-air-zone
      - { id: gb-heavy-vehicles, charge_summary: £100 a day. }
      - { id: gb-vans, charge_summary: £9 a day. }
      - gb-clean-air-zone-taxis

  - slug: gb-birmingham
    name: Birmingham Clean Air Zone
    type: city
    authority: Birmingham City Council
    evidence: source_opened
    rule_sets:
      - gb-clean-air-zone
      - { id: gb-heavy-vehicles, charge_summary: £50 a day. }
      - { id: gb-vans, charge_summary: £8 a day. }
      - { id: gb-cars, charge_summary: £8 a day. }

  - slug: gb-bradford
    name: Bradford Clean Air Zone
    type: city
    authority: Bradford Council
    rule_sets:
      - gb-clean-air-zone
      - { id: gb-heavy-vehicles, charge_summary: £50 a day. }
      - { id: gb-vans, charge_summary: £9 a day. }
      - gb-clean-air-zone-taxis

  - slug: gb-bristol
    name: Bristol Clean Air Zone
    type: city
    authority: Bristol City Council
    evidence: source_opened
    rule_sets:
      - gb-clean-air-zone
      - { id: gb-heavy-vehicles, charge_summary: £100 a day. }
      - { id: gb-vans, charge_summary: £9 a day. }
      - { id: gb-cars, charge_summary: £9 a day. }

  - slug: gb-portsmouth
    name: Portsmouth Clean Air Zone
    type: city
    authority: Portsmouth City Council
    rule_sets:
      - gb-clean-air-zone
      - { id: gb-heavy-vehicles, charge_summary: £50 a day. }
      - gb-clean-air-zone-taxis

  - slug: gb-sheffield
    name: Sheffield Clean Air Zone
    type: city
    authority: Sheffield City Council
    rule_sets:
      - gb-clean-air-zone
      - { id: gb-heavy-vehicles, charge_summary: £50 a day. }
      - { id: gb-vans, charge_summary: £10 a day. }
      - gb-clean-air-zone-taxis

  - slug: gb-tyneside
    name: Tyneside Clean Air Zone
    type: city
    authority: Newcastle City Council and Gateshead Council
    rule_sets:
      - gb-clean-air-zone
      - { id: gb-heavy-vehicles, charge_summary: £50 a day. }
      - { id: gb-vans, charge_summary: £12.50 a day. }
      - gb-clean-air-zone-taxis

  - slug: gb-oxford
    name: Oxford Zero Emission Zone
    type: city
    authority: Oxfordshire County Council
    source_url: https://www.oxfordshire.gov.uk/
    penalty_summary: Penalty of £60 or more if the charge is not paid.
    rules:
      - id: zero-emission
        fuels_allowed: [electric, hydrogen]
        time_window: Daily 07:00–19:00
        charge_summary: A daily charge that depends on the vehicle's emissions.
        text_summary: Only zero-emission vehicles enter these central streets free of charge.

  - slug: gb-aberdeen
    name: Aberdeen LEZ
    type: city
    authority: Aberdeen City Council
    rule_sets: [gb-scottish-lez]

  - slug: gb-dundee
    name: Dundee LEZ
    type: city
    authority: Dundee City Council
    rule_sets: [gb-scottish-lez]

  - slug: gb-edinburgh
    name: Edinburgh LEZ
    type: city
    authority: City of Edinburgh Council
    rule_sets: [gb-scottish-lez]

  - slug: gb-glasgow
    name: Glasgow LEZ
    type: city
    authority: Glasgow City Council
    rule_sets: [gb-scottish-lez]
