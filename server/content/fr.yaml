country: FR
bounds: [-5.2, 41.3, 9.6, 51.1]

# Crit'Air classes by Euro standard. Electric and hydrogen vehicles are class 0 and gas vehicles class 1.
#
#   Class           1      2      3      4   5   none
#   Light diesel    -      5, 6   4      3   2   0, 1
#   Light petrol    5, 6   4      2, 3   -   -   0, 1
#   Heavy diesel    -      6      5      4   3   0-2
#   Heavy petrol    6      5      3, 4   -   -   0-2
vehicle_groups:
  light-diesel: &light-diesel [{ fuel_in: [diesel], gross_weight_t_lte: 3.5 }]
  light-petrol: &light-petrol [{ fuel_in: [petrol], gross_weight_t_lte: 3.5 }]
  heavy-diesel: &heavy-diesel [{ fuel_in: [diesel], gross_weight_t_gt: 3.5 }]
  heavy-petrol: &heavy-petrol [{ fuel_in: [petrol], gross_weight_t_gt: 3.5 }]
  class-3-or-worse: &class-3-or-worse
    - { fuel_in: [diesel], gross_weight_t_gt: 3.5, euro_standard_lt: 6 }
    - { fuel_in: [petrol], gross_weight_t_gt: 3.5, euro_standard_lt: 5 }
    - { fuel_in: [diesel], euro_standard_lt: 5 }
    - { fuel_in: [petrol], euro_standard_lt: 4 }
  class-4-or-worse: &class-4-or-worse
    - { fuel_in: [diesel], gross_weight_t_gt: 3.5, euro_standard_lt: 5 }
    - { fuel_in: [petrol], gross_weight_t_gt: 3.5, euro_standard_lt: 3 }
    - { fuel_in: [diesel], euro_standard_lt: 4 }
    - { fuel_in: [petrol], euro_standard_lt: 2 }

credential_schemes:
  - id: fr-critair
    name: Crit'Air
    kind: vignette
    purchase_url: https://www.certificat-air.gouv.fr/
    lead_time_days: 10

rule_sets:
  - id: fr-zfe
    zone_defaults:
      required_credential: vignette
      credential_scheme_ids: [fr-critair]
      penalty_summary: Fine of €135 for trucks, buses and coaches, and €68 for other vehicles.
      source_url: https://transport.data.gouv.fr/datasets/base-nationale-consolidee-des-zones-a-faibles-emissions
    exemptions:
      - id: national
        description: Emergency and military vehicles, and vehicles with a disabled parking card.
      - id: plug-in-hybrids
        description: A plug-in hybrid gets Crit'Air 1, whatever fuel its engine uses.
      - id: local
        description: Many cities grant day passes, or permits for special and historic vehicles. Apply before you travel.

  - id: fr-any-critair
    rules:
      - id: heavy-diesel
        vehicle_filters: *heavy-diesel
        min_euro_standard: 3
        text_summary: Diesels above 3.5 t need Euro 3 or newer (any Crit'Air class).
      - id: light-diesel
        vehicle_filters: *light-diesel
        min_euro_standard: 2
        text_summary: Diesels up to 3.5 t need Euro 2 or newer (any Crit'Air class).
      - id: heavy-petrol
        vehicle_filters: *heavy-petrol
        min_euro_standard: 3
        text_summary: Petrol vehicles above 3.5 t need Euro 3 or newer (any Crit'Air class).
      - id: light-petrol
        vehicle_filters: *light-petrol
        min_euro_standard: 2
        text_summary: Petrol vehicles up to 3.5 t need Euro 2 or newer (any Crit'Air class).

  - id: fr-critair-4-or-better
    rules:
      - id: heavy-diesel
        vehicle_filters: *heavy-diesel
        min_euro_standard: 4
        text_summary: Diesels above 3.5 t need Euro 4 or newer (Crit'Air 4 or better).
      - id: light-diesel
        vehicle_filters: *light-diesel
        min_euro_standard: 3
        text_summary: Diesels up to 3.5 t need Euro 3 or newer (Crit'Air 4 or better).
      - id: heavy-petrol
        vehicle_filters: *heavy-petrol
        min_euro_standard: 3
        text_summary: Petrol vehicles above 3.5 t need Euro 3 or newer (Crit'Air 4 or better).
      - id: light-petrol
        vehicle_filters: *light-petrol
        min_euro_standard: 2
        text_summary: Petrol vehicles up to 3.5 t need Euro 2 or newer (Crit'Air 4 or better).

  - id: fr-critair-3-or-better
    rules:
      - id: heavy-diesel
        vehicle_filters: *heavy-diesel
        min_euro_standard: 5
        text_summary: Diesels above 3.5 t need Euro 5 or newer (Crit'Air 3 or better).
      - id: light-diesel
        vehicle_filters: *light-diesel
        min_euro_standard: 4
        text_summary: Diesels up to 3.5 t need Euro 4 or newer (Crit'Air 3 or better).
      - id: heavy-petrol
        vehicle_filters: *heavy-petrol
        min_euro_standard: 3
        text_summary: Petrol vehicles above 3.5 t need Euro 3 or newer (Crit'Air 3 or better).
      - id: light-petrol
        vehicle_filters: *light-petrol
        min_euro_standard: 2
        text_summary: Petrol vehicles up to 3.5 t need Euro 2 or newer (Crit'Air 3 or better).

  - id: fr-critair-2-or-better
    rules:
      - id: heavy-diesel
        vehicle_filters: *heavy-diesel
        min_euro_standard: 6
        text_summary: Diesels above 3.5 t need Euro 6 (Crit'Air 2 or better).
      - id: light-diesel
        vehicle_filters: *light-diesel
        min_euro_standard: 5
        text_summary: Diesels up to 3.5 t need Euro 5 or newer (Crit'Air 2 or better).
      - id: heavy-petrol
        vehicle_filters: *heavy-petrol
        min_euro_standard: 5
        text_summary: Petrol vehicles above 3.5 t need Euro 5 or newer (Crit'Air 2 or better).
      - id: light-petrol
        vehicle_filters: *light-petrol
        min_euro_standard: 4
        text_summary: Petrol vehicles up to 3.5 t need Euro 4 or newer (Crit'Air 2 or better).

  - id: fr-critair-1-or-better
    rules:
      - id: diesel
        vehicle_filters: [{ fuel_in: [diesel] }]
        fuels_allowed: [petrol, gas, electric, hydrogen]
        text_summary: Only Crit'Air 0 and 1 are admitted, which excludes diesels.
      - id: heavy-petrol
        vehicle_filters: *heavy-petrol
        min_euro_standard: 6
        text_summary: Petrol vehicles above 3.5 t need Euro 6 (Crit'Air 1).
      - id: light-petrol
        vehicle_filters: *light-petrol
        min_euro_standard: 5
        text_summary: Petrol vehicles up to 3.5 t need Euro 5 or newer (Crit'Air 1).

  - id: fr-limit-unconfirmed
    rules:
      - id: class-3-or-worse
        vehicle_filters: *class-3-or-worse
        requires_manual_check: true
        text_summary: The current limit is not confirmed. With Crit'Air 3, 4 or 5, check with the city before you enter.

  - id: fr-class-2-ban-planned
    rules:
      - id: class-2-or-worse
        vehicle_filters:
          - { fuel_in: [diesel] }
          - { fuel_in: [petrol], gross_weight_t_gt: 3.5, euro_standard_lt: 6 }
          - { fuel_in: [petrol], euro_standard_lt: 5 }
        requires_manual_check: true
        text_summary: A ban on Crit'Air 2, which includes every diesel, is planned but not confirmed. Check with the city.

notice_templates:
  - id: fr-paris-episode
    zones: [fr-paris]
    kind: weather_restriction
    severity: ban
    source_authority: Préfecture de police de Paris
    vehicle_filters: *class-3-or-worse
    time_window: 05:30–24:00
    summary: Pollution episode. Only Crit'Air 0, 1 and 2 may drive inside the A86. Through traffic above 3.5 t must use the Francilienne.

  - id: fr-episode-critair-2
    zones:
      &episode-zones [
        fr-lyon,
        fr-lille,
        fr-grenoble,
        fr-strasbourg,
        fr-marseille,
        fr-toulouse,
        fr-rennes,
        fr-annecy,
      ]
    kind: weather_restriction
    severity: ban
    source_authority: Préfecture
    vehicle_filters: *class-3-or-worse
    summary: Pollution episode. Only Crit'Air 0, 1 and 2 may drive in the zone.

  - id: fr-episode-critair-3
    zones: *episode-zones
    kind: weather_restriction
    severity: ban
    source_authority: Préfecture
    vehicle_filters: *class-4-or-worse
    summary: Pollution episode. Only Crit'Air 0 to 3 may drive in the zone.

  - id: fr-arve-orange
    zones: [fr-arve-valley]
    kind: weather_restriction
    severity: ban
    affected_classes: [truck, van]
    vehicle_filters: [{ fuel_in: [diesel, petrol], gross_weight_t_gt: 3.5, euro_standard_lt: 3 }]
    summary: Orange pollution alert. Goods vehicles above 3.5 t need a Crit'Air vignette.

  - id: fr-arve-red
    zones: [fr-arve-valley]
    kind: weather_restriction
    severity: ban
    affected_classes: [truck, van]
    vehicle_filters:
      - { fuel_in: [diesel], gross_weight_t_gt: 3.5, euro_standard_lt: 4 }
      - { fuel_in: [petrol], gross_weight_t_gt: 3.5, euro_standard_lt: 3 }
    summary: Red pollution alert. Goods vehicles above 3.5 t need Crit'Air 4 or better.

zones:
  - slug: fr-paris
    name: Grand Paris ZFE
    type: municipal
    authority: Métropole du Grand Paris
    source_url: https://www.metropolegrandparis.fr/fr/ZFE
    evidence: source_opened
    has_daily_notices: true
    rule_sets:
      - fr-zfe
      - id: fr-class-2-ban-planned
        valid_from: 2030-01-01
    rules:
      - id: heavy-diesel
        vehicle_filters: *heavy-diesel
        min_euro_standard: 6
        time_window: Daily 08:00–20:00
        text_summary: Diesels above 3.5 t need Euro 6 (Crit'Air 2) inside the A86.
      - id: light-diesel
        vehicle_filters: *light-diesel
        min_euro_standard: 5
        active_weekdays: [1, 2, 3, 4, 5]
        time_window: Mon–Fri 08:00–20:00
        text_summary: Diesels up to 3.5 t need Euro 5 or newer (Crit'Air 2), except on public holidays.
      - id: heavy-petrol
        vehicle_filters: *heavy-petrol
        min_euro_standard: 5
        time_window: Daily 08:00–20:00
        text_summary: Petrol vehicles above 3.5 t need Euro 5 or newer (Crit'Air 2 or better).
      - id: light-petrol
        vehicle_filters: *light-petrol
        min_euro_standard: 4
        active_weekdays: [1, 2, 3, 4, 5]
        time_window: Mon–Fri 08:00–20:00
        text_summary: Petrol vehicles up to 3.5 t need Euro 4 or newer (Crit'Air 2 or better), except on public holidays.
      - id: minibuses-at-weekends
        vehicle_classes: [bus, coach]
        vehicle_filters:
          - { fuel_in: [diesel], gross_weight_t_lte: 3.5, euro_standard_lt: 5 }
          - { fuel_in: [petrol], gross_weight_t_lte: 3.5, euro_standard_lt: 4 }
        requires_manual_check: true
        active_weekdays: [6, 7]
        time_window: Sat–Sun 08:00–20:00
        text_summary: A minibus registered as a bus needs Crit'Air 2 or better at weekends too.
    exemptions:
      - id: day-passes
        description: A registered vehicle can use up to 24 pass days a year. The A86 itself is outside the zone.

  - slug: fr-lyon
    name: Lyon ZFE
    type: municipal
    authority: Métropole de Lyon
    source_url: https://zfe.grandlyon.com/
    evidence: source_opened
    has_daily_notices: true
    rule_sets:
      - fr-zfe
      - fr-critair-2-or-better
      - id: fr-critair-1-or-better
        valid_from: 2028-01-01

  - slug: fr-grenoble
    name: Grenoble ZFE
    type: municipal
    authority: Grenoble-Alpes Métropole
    source_url: https://www.grenoblealpesmetropole.fr/831-la-zfe.htm
    evidence: source_opened
    has_daily_notices: true
    rule_sets:
      - fr-zfe
      - id: fr-critair-2-or-better
        vehicle_classes: [truck, van]
      - id: fr-critair-2-or-better
        vehicle_classes: [car]
        active_weekdays: [1, 2, 3, 4, 5]
        time_window: Mon–Fri 07:00–19:00
      - id: fr-any-critair
        vehicle_classes: [bus, coach]
      - id: fr-limit-unconfirmed
        vehicle_classes: [bus, coach]
      - id: fr-class-2-ban-planned
        vehicle_classes: [truck, van]
        valid_from: 2028-07-01
      - id: fr-class-2-ban-planned
        vehicle_classes: [bus, coach, car]
        valid_from: 2030-01-01
    exemptions:
      - id: car-zone
        description: The limit for cars applies only in Grenoble and 12 neighbouring towns.

  - slug: fr-montpellier
    name: Montpellier ZFE
    type: municipal
    authority: Montpellier Méditerranée Métropole
    source_url: https://www.montpellier3m.fr/vivre-transport/zone-faibles-emissions
    evidence: source_opened
    rule_sets:
      - fr-zfe
      - fr-critair-2-or-better
      - id: fr-class-2-ban-planned
        valid_from: 2028-01-01

  - slug: fr-marseille
    name: Marseille ZFE
    type: city
    authority: Métropole Aix-Marseille-Provence
    source_url: https://ampmetropole.fr/missions/strategie-environnementale/qualite-de-lair/zone-a-faibles-emissions-mobilite-zfe-m/
    evidence: source_opened
    has_daily_notices: true
    rule_sets: [fr-zfe, fr-critair-3-or-better]

  - slug: fr-strasbourg
    name: Strasbourg ZFE
    type: municipal
    authority: Eurométropole de Strasbourg
    source_url: https://zfe.strasbourg.eu/
    evidence: source_opened
    has_daily_notices: true
    rule_sets:
      - fr-zfe
      - fr-critair-3-or-better
      - id: fr-limit-unconfirmed
        valid_from: 2027-01-01
      - id: fr-class-2-ban-planned
        valid_from: 2028-01-01

  - slug: fr-rouen
    name: Rouen ZFE
    type: municipal
    authority: Métropole Rouen Normandie
    source_url: https://zfe.metropole-rouen-normandie.fr/
    evidence: source_opened
    rule_sets: [fr-zfe, fr-critair-3-or-better]

  - slug: fr-toulouse
    name: Toulouse ZFE
    type: city
    authority: Toulouse Métropole
    source_url: https://metropole.toulouse.fr/mon-environnement/nature-et-climat/qualite-de-lair
    evidence: source_opened
    has_daily_notices: true
    rule_sets: [fr-zfe, fr-critair-3-or-better]

  - slug: fr-reims
    name: Reims ZFE
    type: city
    authority: Grand Reims
    source_url: https://www.grandreims.fr/
    evidence: source_opened
    rule_sets:
      - fr-zfe
      - fr-critair-3-or-better
      - id: fr-limit-unconfirmed
        valid_from: 2029-01-01

  - slug: fr-nice
    name: Nice ZFE
    type: city
    authority: Métropole Nice Côte d'Azur
    source_url: https://www.nicecotedazur.org/environnement/
    evidence: source_opened
    rule_sets:
      - fr-zfe
      - id: fr-critair-3-or-better
        vehicle_classes: [truck, bus, coach]
      - id: fr-critair-4-or-better
        vehicle_classes: [van, car]
      - fr-limit-unconfirmed

  - slug: fr-saint-etienne
    name: Saint-Étienne ZFE
    type: city
    authority: Saint-Étienne Métropole
    source_url: https://www.saint-etienne-metropole.fr/preserver-recycler/qualite-de-lair/zone-faibles-emissions-mobilite
    evidence: source_opened
    rule_sets:
      - fr-zfe
      - id: fr-critair-3-or-better
        vehicle_classes: [truck, van]
      - id: fr-limit-unconfirmed
        vehicle_classes: [truck, van]
        valid_from: 2027-01-01
    credential_vehicle_filters: [{ class_in: [truck, van] }]

  - slug: fr-clermont-ferrand
    name: Clermont-Ferrand ZFE
    type: municipal
    authority: Clermont Auvergne Métropole
    evidence: source_opened
    rule_sets:
      - fr-zfe
      - id: fr-any-critair
        vehicle_classes: [truck, van]
      - id: fr-limit-unconfirmed
        vehicle_classes: [truck, van]
        valid_from: 2027-01-01

  - slug: fr-bordeaux
    name: Bordeaux ZFE
    type: municipal
    authority: Bordeaux Métropole
    source_url: https://sedeplacer.bordeaux-metropole.fr/en-voiture/zfe-ce-quil-faut-savoir
    evidence: source_opened
    rule_sets: [fr-zfe, fr-any-critair]

  - slug: fr-nantes
    name: Nantes ZFE
    type: municipal
    authority: Nantes Métropole
    source_url: https://metropole.nantes.fr/services/deplacements-stationnement/voiture/vignette-crit-air-zfe
    evidence: source_opened
    rule_sets:
      - fr-zfe
      - id: fr-any-critair
        active_weekdays: [1, 2, 3, 4, 5]
        time_window: Mon–Fri 07:00–09:00, 16:00–19:00

  - slug: fr-rennes
    name: Rennes ZFE
    type: city
    authority: Rennes Métropole
    source_url: https://metropole.rennes.fr/la-zone-faibles-emissions-de-rennes-metropole
    evidence: source_opened
    has_daily_notices: true
    rule_sets:
      - fr-zfe
      - fr-any-critair
      - id: fr-limit-unconfirmed
        valid_from: 2027-01-01

  - slug: fr-lille
    name: Lille ZFE
    type: municipal
    authority: Métropole Européenne de Lille
    source_url: https://www.lillemetropole.fr/
    evidence: source_opened
    has_daily_notices: true
    rule_sets: [fr-zfe, fr-any-critair, fr-limit-unconfirmed]

  - slug: fr-nancy
    name: Nancy ZFE
    type: municipal
    authority: Métropole du Grand Nancy
    source_url: https://www.grandnancy.eu/vivre-habiter/qualite-de-lair/zone-a-faible-emission
    evidence: source_opened
    rule_sets:
      - fr-zfe
      - id: fr-critair-4-or-better
        vehicle_classes: [truck, van]
      - id: fr-any-critair
        vehicle_classes: [bus, coach, car]
      - id: fr-limit-unconfirmed
        vehicle_classes: [bus, coach, car]
      - id: fr-limit-unconfirmed
        vehicle_classes: [truck, van]
        valid_from: 2028-01-01

  - slug: fr-dijon
    name: Dijon ZFE
    type: city
    authority: Dijon Métropole
    source_url: https://www.dijon-metropole.fr/dijon-metropole-a-votre-service/qualite-de-lair/zone-a-faibles-emissions-mobilite/
    rule_sets: [fr-zfe, fr-any-critair, fr-limit-unconfirmed]

  - slug: fr-angers
    name: Angers ZFE
    type: city
    authority: Angers Loire Métropole
    source_url: https://www.angersloiremetropole.fr/mon-quotidien/air-et-bruit/zone-a-faibles-emissions-mobilite/index.html
    evidence: source_opened
    rule_sets:
      - fr-zfe
      - fr-any-critair
      - id: fr-limit-unconfirmed
        valid_from: 2027-01-01

  - slug: fr-annecy
    name: Annecy ZFE
    type: city
    authority: Grand Annecy
    source_url: https://www.grandannecy.fr/zfem
    evidence: source_opened
    has_daily_notices: true
    rule_sets:
      - fr-zfe
      - id: fr-any-critair
        valid_to: 2027-12-31
      - id: fr-critair-4-or-better
        valid_from: 2028-01-01
        valid_to: 2028-12-31
      - id: fr-critair-3-or-better
        valid_from: 2029-01-01
        valid_to: 2029-12-31
      - id: fr-critair-2-or-better
        valid_from: 2030-01-01

  - slug: fr-annemasse
    name: Annemasse ZFE
    type: municipal
    authority: Annemasse Agglo
    source_url: https://www.annemasse-agglo.fr/zfe
    evidence: source_opened
    rule_sets:
      - fr-zfe
      - fr-any-critair
      - id: fr-limit-unconfirmed
        valid_from: 2028-01-01

  - slug: fr-caen
    name: Caen ZFE
    type: city
    authority: Caen la mer
    source_url: https://www.caenlamer.fr/
    rule_sets: [fr-zfe, fr-any-critair, fr-limit-unconfirmed]

  - slug: fr-le-havre
    name: Le Havre ZFE
    type: city
    authority: Le Havre Seine Métropole
    source_url: https://www.lehavreseinemetropole.fr/
    rule_sets: [fr-zfe, fr-any-critair, fr-limit-unconfirmed]

  - slug: fr-pau
    name: Pau ZFE
    type: city
    authority: Pau Béarn Pyrénées
    source_url: https://www.pau.fr/
    rule_sets: [fr-zfe, fr-any-critair, fr-limit-unconfirmed]

  - slug: fr-arve-valley
    name: Arve valley
    type: municipal
    authority: Préfecture de la Haute-Savoie
    source_url: https://www.haute-savoie.gouv.fr/
    evidence: source_opened
    has_daily_notices: true
    is_credential_notice_only: true
    credential_vehicle_filters: [{ class_in: [truck, van], gross_weight_t_gt: 3.5 }]
    rule_sets: [fr-zfe]
    rules:
      - id: episodes
        is_informational: true
        text_summary: Limits apply only during a pollution alert. Goods vehicles above 3.5 t then need a Crit'Air vignette.

  - slug: fr-nimes
    name: Nîmes ZFE
    type: municipal
    authority: Ville de Nîmes
    source_url: https://nimes.fr/mon-quotidien/deplacement-stationnement/la-zone-a-faibles-emissions-mobilite-zfe-m
    evidence: source_opened
    rule_sets:
      - fr-zfe
      - fr-any-critair
      - id: fr-limit-unconfirmed
        valid_from: 2028-01-01
