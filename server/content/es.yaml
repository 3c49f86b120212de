country: ES
bounds: [-18.2, 27.6, 4.4, 43.9]

# DGT labels by Euro standard. Foreign vehicles get no label and are judged by the same standards.
#
#   Label          C        B      none
#   Light diesel   6        4, 5   0-3
#   Light petrol   4 to 6   3      0-2
#   Heavy          6        4, 5   0-3
vehicle_groups:
  heavy: &heavy [{ gross_weight_t_gt: 3.5 }]
  light-diesel: &light-diesel [{ fuel_in: [diesel], gross_weight_t_lte: 3.5 }]
  light-petrol: &light-petrol [{ fuel_in: [petrol, gas], gross_weight_t_lte: 3.5 }]
  no-label: &no-label
    - { gross_weight_t_gt: 3.5, euro_standard_lt: 4 }
    - { fuel_in: [diesel], euro_standard_lt: 4 }
    - { euro_standard_lt: 3 }
  label-b-or-none: &label-b-or-none
    - { gross_weight_t_gt: 3.5, euro_standard_lt: 6 }
    - { fuel_in: [diesel], euro_standard_lt: 6 }
    - { euro_standard_lt: 4 }

credential_schemes:
  - id: es-barcelona
    name: Barcelona ZBE registration
    kind: registration
    purchase_url: https://zberegistre.ambmobilitat.cat/
    lead_time_days: 21

rule_sets:
  - id: es-zbe
    zone_defaults:
      penalty_summary: Fine of €200.
      source_url: https://nap.dgt.es/
    exemptions:
      - id: local
        description: Emergency vehicles and disabled people. Most cities also give permits to residents and some deliveries.

  - id: es-label-b-or-better
    rules:
      - id: heavy
        vehicle_filters: *heavy
        min_euro_standard: 4
        text_summary: Vehicles above 3.5 t need Euro 4 or newer (label B or better).
      - id: light-diesel
        vehicle_filters: *light-diesel
        min_euro_standard: 4
        text_summary: Diesels up to 3.5 t need Euro 4 or newer (label B or better).
      - id: light-petrol
        vehicle_filters: *light-petrol
        min_euro_standard: 3
        text_summary: Petrol and gas vehicles up to 3.5 t need Euro 3 or newer (label B or better).

  - id: es-label-c-or-better
    rules:
      - id: heavy
        vehicle_filters: *heavy
        min_euro_standard: 6
        text_summary: Vehicles above 3.5 t need Euro 6 (label C or better).
      - id: light-diesel
        vehicle_filters: *light-diesel
        min_euro_standard: 6
        text_summary: Diesels up to 3.5 t need Euro 6 (label C or better).
      - id: light-petrol
        vehicle_filters: *light-petrol
        min_euro_standard: 4
        text_summary: Petrol and gas vehicles up to 3.5 t need Euro 4 or newer (label C or better).

  - id: es-eco-label-or-better
    rules:
      - id: label-c
        vehicle_filters: [{ fuel_in: [diesel, petrol, gas, hybrid] }]
        requires_manual_check: true
        text_summary: The city plans to admit only the ECO and 0 labels. Check before you enter.

  # Barcelona and the local zones of its metropolitan area share one register and one set of access rules.
  - id: es-barcelona-metropolis
    zone_defaults:
      source_url: https://www.zbe.barcelona/en/zones-baixes-emissions/faqs.html
      evidence: source_opened
      has_daily_notices: true
      required_credential: registration
      credential_scheme_ids: [es-barcelona]
      credential_vehicle_filters: [{ plate_country_not_in: [ES] }]
      penalty_summary: Fine of €200 to €1,800.
    rules:
      - id: label-b-2028
        vehicle_filters: *label-b-or-none
        valid_from: 2028-01-01
        active_weekdays: &weekdays [1, 2, 3, 4, 5]
        time_window: Mon–Fri 07:00–20:00
        requires_manual_check: true
        text_summary: Catalonia plans to bar label B. Check whether the city applies this yet.
    exemptions:
      - id: day-permits
        description: A registered vehicle that misses the standard can buy 24 day permits a year.

  - id: es-foreign-plates
    rules:
      - id: foreign-plates
        vehicle_filters: [{ plate_country_not_in: [ES] }]
        requires_manual_check: true
        text_summary: Foreign vehicles have no Spanish label. Ask the city whether yours must be registered first.

  - id: es-permit-only
    zone_defaults:
      evidence: source_opened
    rules:
      - id: permit
        requires_manual_check: true
        text_summary: Entry to the old town depends on a permit or on delivery hours, not only on emissions. Check with the city.

  - id: es-not-established
    rules:
      - id: not-established
        requires_manual_check: true
        text_summary: This city has a low-emission zone whose rules are not confirmed. Check with the city before you enter.

notice_templates:
  - id: es-madrid-scenario-2
    zones: [es-madrid, es-madrid-centro]
    kind: weather_restriction
    severity: ban
    vehicle_filters: *no-label
    summary: Pollution episode, scenario 2. Vehicles without an environmental label may not drive on or inside the M-30.

  - id: es-barcelona-episode
    zones:
      [
        es-barcelona,
        es-barbera,
        es-cerdanyola,
        es-el-prat,
        es-gava,
        es-sant-boi,
        es-sant-cugat,
        es-sant-joan-despi,
        es-viladecans,
      ]
    kind: weather_restriction
    severity: ban
    vehicle_filters: [{ fuel_in: [diesel], euro_standard_lt: 6 }]
    time_window: 07:00–20:00
    summary: Pollution episode. Diesels with label B (Euro 4 and 5) are barred as well.

zones:
  - slug: es-madrid
    name: Madrid ZBE
    type: municipal
    authority: Ayuntamiento de Madrid
    source_url: &madrid-ordinance https://www.bocm.es/boletin/CM_Orden_BOCM/2026/04/06/BOCM-20260406-32.PDF
    evidence: source_opened
    has_daily_notices: true
    rule_sets:
      - es-zbe
      - { id: es-label-b-or-better, vehicle_classes: [car] }
      - es-foreign-plates
    rules:
      - id: no-label
        vehicle_classes: [truck, bus, coach, van]
        vehicle_filters: *no-label
        requires_manual_check: true
        text_summary: Vehicles without a label are tolerated only while air quality allows, and never on pollution days. Check with the city.

  - slug: es-madrid-centro
    name: Madrid Distrito Centro
    type: city
    authority: Ayuntamiento de Madrid
    source_url: *madrid-ordinance
    has_daily_notices: true
    rule_sets: [es-zbe, es-label-b-or-better]
    rules:
      - id: access
        vehicle_filters:
          - { fuel_in: [diesel, petrol, gas, hybrid] }
          - { gross_weight_t_gt: 3.5 }
          - { plate_country_not_in: [ES] }
        requires_manual_check: true
        text_summary: Labels B and C may enter only to use a car park, or with a permit. Delivery hours depend on label and weight.

  - slug: es-madrid-plaza-eliptica
    name: Madrid Plaza Elíptica
    type: city
    authority: Ayuntamiento de Madrid
    source_url: *madrid-ordinance
    rule_sets: [es-zbe, es-label-b-or-better, es-foreign-plates]

  - slug: es-barcelona
    name: Barcelona ZBE
    type: municipal
    authority: Àrea Metropolitana de Barcelona
    rule_sets: &metropolitan-rules
      - es-zbe
      - es-barcelona-metropolis
      - id: es-label-b-or-better
        active_weekdays: *weekdays
        time_window: Mon–Fri 07:00–20:00
    exemptions:
      - id: ring-roads
        description: The ring roads are outside the zone.

  - slug: es-bilbao
    name: Bilbao ZBE
    type: city
    authority: Ayuntamiento de Bilbao
    source_url: https://www.bilbao.eus/
    evidence: source_opened
    rule_sets:
      - es-zbe
      - { id: es-label-c-or-better, active_weekdays: *weekdays, time_window: Mon–Fri 07:00–20:00 }
      - { id: es-foreign-plates, active_weekdays: *weekdays, time_window: Mon–Fri 07:00–20:00 }

  - slug: es-granada
    name: Granada ZBE
    type: city
    authority: Ayuntamiento de Granada
    source_url: https://www.granada.org/
    evidence: source_opened
    rule_sets: [es-zbe, es-label-b-or-better, es-foreign-plates]

  - slug: es-oviedo
    name: Oviedo ZBE
    type: city
    authority: Ayuntamiento de Oviedo
    source_url: https://www.oviedo.es/
    evidence: source_opened
    rule_sets: [es-zbe, es-label-b-or-better, es-foreign-plates]

  - slug: es-palma
    name: Palma ZBE
    type: city
    authority: Ajuntament de Palma
    source_url: https://www.caib.es/eboibfront/pdf/es/2024/167/1179285
    evidence: source_opened
    rule_sets:
      - es-zbe
      - { id: es-label-b-or-better, valid_to: 2026-12-31 }
      - { id: es-label-c-or-better, valid_from: 2027-01-01 }
      - { id: es-eco-label-or-better, valid_from: 2030-01-01 }
      - es-foreign-plates

  - slug: es-seville
    name: Seville ZBE
    type: city
    authority: Ayuntamiento de Sevilla
    source_url: https://www.sevilla.org/
    evidence: source_opened
    rule_sets:
      - es-zbe
      - { id: es-label-b-or-better, active_weekdays: *weekdays, time_window: Mon–Fri 07:00–19:00 }
      - { id: es-foreign-plates, active_weekdays: *weekdays, time_window: Mon–Fri 07:00–19:00 }
    rules:
      - id: heavy-trucks
        vehicle_classes: [truck]
        vehicle_filters: [{ gross_weight_t_gt: 12 }]
        requires_manual_check: true
        text_summary: Trucks above 12 t need a permit for the Isla de la Cartuja.
    exemptions:
      - id: heavy-vehicles
        description: The city's order exempts buses, coaches, and trucks from 3.5 t to 12 t.

  - slug: es-valladolid
    name: Valladolid ZBE
    type: city
    authority: Ayuntamiento de Valladolid
    source_url: https://www.valladolid.es/
    evidence: source_opened
    rule_sets:
      - es-zbe
      - { id: es-label-b-or-better, valid_to: 2027-12-30 }
      - { id: es-label-c-or-better, valid_from: 2027-12-31 }
      - { id: es-eco-label-or-better, valid_from: 2030-01-01 }
      - es-foreign-plates

  - slug: es-vitoria
    name: Vitoria-Gasteiz ZBE
    type: city
    authority: Ayuntamiento de Vitoria-Gasteiz
    source_url: https://www.vitoria-gasteiz.org/
    evidence: source_opened
    rule_sets:
      - es-zbe
      - { id: es-label-b-or-better, valid_to: 2029-12-31 }
      - { id: es-label-c-or-better, valid_from: 2030-01-01 }
      - es-foreign-plates

  - slug: es-zaragoza
    name: Zaragoza ZBE
    type: city
    authority: Ayuntamiento de Zaragoza
    source_url: https://www.zaragoza.es/sede/portal/movilidad/bajas-emisiones/vehiculos
    evidence: source_opened
    rule_sets:
      - es-zbe
      - { id: es-label-b-or-better, active_weekdays: *weekdays, time_window: Mon–Fri 08:00–20:00 }
      - { id: es-foreign-plates, active_weekdays: *weekdays, time_window: Mon–Fri 08:00–20:00 }

  - slug: es-a-coruna
    name: A Coruña ZBE
    type: city
    authority: Concello da Coruña
    source_url: https://www.coruna.gal/
    rule_sets: [es-zbe, es-permit-only]

  - slug: es-alicante
    name: Alicante ZBE
    type: city
    authority: Ayuntamiento de Alicante
    source_url: https://www.alicante.es/
    rule_sets: [es-zbe, es-permit-only]

  - slug: es-pamplona
    name: Pamplona ZBE
    type: city
    authority: Ayuntamiento de Pamplona
    source_url: https://www.pamplona.es/
    rule_sets: [es-zbe, es-permit-only]

  - slug: es-alcala-de-henares
    name: Alcalá de Henares ZBE
    type: city
    authority: Ayuntamiento de Alcalá de Henares
    rule_sets: [es-zbe, es-not-established]

  - slug: es-badalona
    name: Badalona ZBE
    type: city
    authority: Ajuntament de Badalona
    rule_sets: [es-zbe, es-not-established]

  - slug: es-barbera
    name: Barberà del Vallès ZBE
    type: city
    authority: Ajuntament de Barberà del Vallès
    rule_sets: *metropolitan-rules

  - slug: es-benidorm
    name: Benidorm ZBE
    type: city
    authority: Ayuntamiento de Benidorm
    rule_sets: [es-zbe, es-not-established]

  - slug: es-burgos
    name: Burgos ZBE
    type: city
    authority: Ayuntamiento de Burgos
    rule_sets: [es-zbe, es-not-established]

  - slug: es-castellon
    name: Castellón ZBE
    type: city
    authority: Ayuntamiento de Castellón
    rule_sets: [es-zbe, es-not-established]

  - slug: es-el-prat
    name: El Prat de Llobregat ZBE
    type: city
    authority: Ajuntament del Prat de Llobregat
    rule_sets: *metropolitan-rules

  - slug: es-fuenlabrada
    name: Fuenlabrada ZBE
    type: city
    authority: Ayuntamiento de Fuenlabrada
    rule_sets: [es-zbe, es-not-established]

  - slug: es-getafe
    name: Getafe ZBE
    type: city
    authority: Ayuntamiento de Getafe
    rule_sets: [es-zbe, es-not-established]

  - slug: es-girona
    name: Girona ZBE
    type: city
    authority: Ajuntament de Girona
    rule_sets: [es-zbe, es-not-established]

  - slug: es-granollers
    name: Granollers ZBE
    type: city
    authority: Ajuntament de Granollers
    rule_sets: [es-zbe, es-not-established]

  - slug: es-lleida
    name: Lleida ZBE
    type: city
    authority: Ajuntament de Lleida
    rule_sets: [es-zbe, es-not-established]

  - slug: es-mataro
    name: Mataró ZBE
    type: city
    authority: Ajuntament de Mataró
    rule_sets: [es-zbe, es-not-established]

  - slug: es-pontevedra
    name: Pontevedra ZBE
    type: city
    authority: Concello de Pontevedra
    rule_sets: [es-zbe, es-not-established]

  - slug: es-reus
    name: Reus ZBE
    type: city
    authority: Ajuntament de Reus
    rule_sets: [es-zbe, es-not-established]

  - slug: es-sabadell
    name: Sabadell ZBE
    type: city
    authority: Ajuntament de Sabadell
    rule_sets: [es-zbe, es-not-established]

  - slug: es-salamanca
    name: Salamanca ZBE
    type: city
    authority: Ayuntamiento de Salamanca
    rule_sets: [es-zbe, es-not-established]

  - slug: es-san-sebastian
    name: San Sebastián ZBE
    type: city
    authority: Ayuntamiento de San Sebastián
    rule_sets: [es-zbe, es-not-established]

  - slug: es-sant-cugat
    name: Sant Cugat ZBE
    type: city
    authority: Ajuntament de Sant Cugat
    rule_sets: *metropolitan-rules

  - slug: es-santander
    name: Santander ZBE
    type: city
    authority: Ayuntamiento de Santander
    rule_sets: [es-zbe, es-not-established]

  - slug: es-tarragona
    name: Tarragona ZBE
    type: city
    authority: Ajuntament de Tarragona
    rule_sets: [es-zbe, es-not-established]

  - slug: es-terrassa
    name: Terrassa ZBE
    type: city
    authority: Ajuntament de Terrassa
    rule_sets: [es-zbe, es-not-established]

  - slug: es-avila
    name: Ávila ZBE
    type: city
    authority: Ayuntamiento de Ávila
    rule_sets: [es-zbe, es-not-established]

  - slug: es-cartagena
    name: Cartagena ZBE
    type: city
    authority: Ayuntamiento de Cartagena
    rule_sets: [es-zbe, es-not-established]

  - slug: es-castelldefels
    name: Castelldefels ZBE
    type: city
    authority: Ajuntament de Castelldefels
    rule_sets: [es-zbe, es-not-established]

  - slug: es-cerdanyola
    name: Cerdanyola del Vallès ZBE
    type: city
    authority: Ajuntament de Cerdanyola del Vallès
    rule_sets: *metropolitan-rules

  - slug: es-dos-hermanas
    name: Dos Hermanas ZBE
    type: city
    authority: Ayuntamiento de Dos Hermanas
    rule_sets: [es-zbe, es-not-established]

  - slug: es-gava
    name: Gavà ZBE
    type: city
    authority: Ajuntament de Gavà
    rule_sets: *metropolitan-rules

  - slug: es-leon
    name: León ZBE
    type: city
    authority: Ayuntamiento de León
    rule_sets: [es-zbe, es-not-established]

  - slug: es-motril
    name: Motril ZBE
    type: city
    authority: Ayuntamiento de Motril
    rule_sets: [es-zbe, es-not-established]

  - slug: es-ourense
    name: Ourense ZBE
    type: city
    authority: Concello de Ourense
    rule_sets: [es-zbe, es-not-established]

  - slug: es-ponferrada
    name: Ponferrada ZBE
    type: city
    authority: Ayuntamiento de Ponferrada
    rule_sets: [es-zbe, es-not-established]

  - slug: es-rubi
    name: Rubí ZBE
    type: city
    authority: Ajuntament de Rubí
    rule_sets: [es-zbe, es-not-established]

  - slug: es-sant-boi
    name: Sant Boi de Llobregat ZBE
    type: city
    authority: Ajuntament de Sant Boi de Llobregat
    rule_sets: *metropolitan-rules

  - slug: es-sant-joan-despi
    name: Sant Joan Despí ZBE
    type: city
    authority: Ajuntament de Sant Joan Despí
    rule_sets: *metropolitan-rules

  - slug: es-torrelavega
    name: Torrelavega ZBE
    type: city
    authority: Ayuntamiento de Torrelavega
    rule_sets: [es-zbe, es-not-established]

  - slug: es-torremolinos
    name: Torremolinos ZBE
    type: city
    authority: Ayuntamiento de Torremolinos
    rule_sets: [es-zbe, es-not-established]

  - slug: es-viladecans
    name: Viladecans ZBE
    type: city
    authority: Ajuntament de Viladecans
    rule_sets: *metropolitan-rules
