country: AT
bounds: [9.5, 46.3, 17.2, 49.1]

credential_schemes:
  - id: at-igl
    name: IG-L emission badge
    kind: badge
    purchase_url: https://www.akkp.at/

rule_sets:
  - id: at-igl
    zone_defaults:
      required_credential: badge
      credential_scheme_ids: [at-igl]
      penalty_summary: Fine of up to €2,180.
      source_url: https://www.akkp.at/
      evidence: source_opened
    exemptions:
      - id: special-vehicles
        description: Emergency, road service, military and historic vehicles.

  - id: at-state-zone
    zone_defaults:
      credential_vehicle_filters: [{ class_in: [truck, van] }]
    rules:
      - id: goods-vehicles
        vehicle_classes: [truck, van]
        min_euro_standard: 3
        text_summary: Goods vehicles of any weight need Euro 3 or newer. The badge is sold only by workshops in Austria.

notice_templates:
  - id: at-a12-metering
    zones: [at-a12]
    kind: daily_rule
    severity: restriction
    affected_classes: [truck]
    summary: Trucks are metered at the Kufstein border, about 300 an hour southbound. Expect long queues.

zones:
  - slug: at-a12
    name: A12 Inn valley motorway
    type: highway
    authority: Land Tirol
    source_url: https://www.tirol.gv.at/
    has_daily_notices: true
    credential_vehicle_filters: [{ class_in: [truck, van], gross_weight_t_gt: 7.5 }]
    rule_sets: [at-igl]
    rules:
      - id: euro-class
        vehicle_classes: &goods [truck, van]
        vehicle_filters: [{ gross_weight_t_gt: 7.5 }]
        min_euro_standard: 6
        text_summary: Goods vehicles above 7.5 t, trailer included, need Euro 6 between Langkampfen and Zirl.
      - id: winter-night-ban
        vehicle_classes: *goods
        vehicle_filters: &heavy-combustion
          - { fuel_in: &combustion [diesel, petrol, gas, hybrid], gross_weight_t_gt: 7.5 }
        active_months: [11, 12, 1, 2, 3, 4]
        time_window: 20:00–05:00
        requires_manual_check: true
        text_summary: &night-ban Night ban above 7.5 t, also for Euro 6 in transit. On Sundays and holidays it starts at 23:00.
      - id: summer-night-ban
        vehicle_classes: *goods
        vehicle_filters: *heavy-combustion
        active_months: [5, 6, 7, 8, 9, 10]
        time_window: 22:00–05:00
        requires_manual_check: true
        text_summary: *night-ban
      - id: sectoral-ban
        vehicle_classes: *goods
        vehicle_filters:
          [{ fuel_in: *combustion, gross_weight_t_gt: 7.5, first_registered_on_lt: 2018-09-01 }]
        requires_manual_check: true
        text_summary: Trucks first registered before September 2018 may not carry waste, stone, steel, tiles, paper, cement, grain and some other goods between Langkampfen and Ampass.
    exemptions:
      - id: night-ban
        description: The night ban spares perishable food, live animals, and Euro 6 trucks that load or unload in the core zone.
      - id: sectoral-ban
        description: The cargo ban spares regional trips.

  - slug: at-a1
    name: A1 Enns to Haid
    type: highway
    authority: Land Oberösterreich
    credential_vehicle_filters: [{ class_in: [truck, van], gross_weight_t_gt: 3.5 }]
    rule_sets: [at-igl]
    rules:
      - id: euro-class
        vehicle_classes: *goods
        vehicle_filters: [{ gross_weight_t_gt: 3.5 }]
        min_euro_standard: 3
        text_summary: Goods vehicles above 3.5 t need Euro 3 or newer.

  - slug: at-vienna
    name: Vienna IG-L zone
    type: municipal
    authority: Stadt Wien
    rule_sets: [at-igl, at-state-zone]

  - slug: at-burgenland
    name: Burgenland IG-L zone
    type: municipal
    authority: Land Burgenland
    rule_sets: [at-igl, at-state-zone]

  - slug: at-lower-austria
    name: Lower Austria IG-L zone
    type: municipal
    authority: Land Niederösterreich
    rule_sets: [at-igl, at-state-zone]

  - slug: at-styria
    name: Styria IG-L zone
    type: municipal
    authority: Land Steiermark
    rule_sets: [at-igl, at-state-zone]
