country: SE
bounds: [10.9, 55.3, 24.2, 69.1]

rule_sets:
  - id: se-class-1
    zone_defaults:
      penalty_summary: Fine of SEK 1,000.
      source_url: https://www.transportstyrelsen.se/
    rules:
      - id: heavy
        vehicle_classes: [truck, bus, coach, van]
        vehicle_filters: [{ gross_weight_t_gt: 3.5 }]
        min_euro_standard: 6
        text_summary: Trucks and buses above 3.5 t need Euro 6. No badge is needed.
    exemptions:
      - id: special-vehicles
        description: Emergency, military and historic vehicles.

zones:
  - slug: se-stockholm
    name: Stockholm miljözon
    type: city
    authority: Stockholms stad
    source_url: https://tillstand.stockholm/tillstand-regler-och-tillsyn/transporter/miljozon--krav-pa-tunga-fordon/
    evidence: source_opened
    rule_sets: [se-class-1]

  - slug: se-stockholm-hornsgatan
    name: Stockholm Hornsgatan
    type: city
    authority: Stockholms stad
    source_url: https://trafik.stockholm/trafiksakerhet-trafikregler/miljozoner/miljozon-hornsgatan/
    evidence: source_opened
    rule_sets: [se-class-1]
    rules:
      - id: light-diesel
        vehicle_filters:
          - { fuel_in: [diesel], gross_weight_t_lte: 3.5 }
          - { fuel_in: [diesel], class_in: [car] }
        min_euro_standard: 6
        text_summary: Diesel cars, vans and minibuses need Euro 6. You may cross the street.
      - id: light-petrol
        vehicle_filters:
          - { fuel_in: [petrol, gas], gross_weight_t_lte: 3.5 }
          - { fuel_in: [petrol, gas], class_in: [car] }
        min_euro_standard: 5
        text_summary: Petrol and gas cars, vans and minibuses need Euro 5 or newer. You may cross the street.

  - slug: se-gothenburg
    name: Gothenburg miljözon
    type: city
    authority: Göteborgs stad
    rule_sets: [se-class-1]

  - slug: se-helsingborg
    name: Helsingborg miljözon
    type: city
    authority: Helsingborgs stad
    rule_sets: [se-class-1]

  - slug: se-lund
    name: Lund miljözon
    type: city
    authority: Lunds kommun
    rule_sets: [se-class-1]

  - slug: se-malmo
    name: Malmö miljözon
    type: city
    authority: Malmö stad
    rule_sets: [se-class-1]

  - slug: se-umea
    name: Umeå miljözon
    type: city
    authority: Umeå kommun
    rule_sets: [se-class-1]

  - slug: se-uppsala
    name: Uppsala miljözon
    type: city
    authority: Uppsala kommun
    rule_sets: [se-class-1]

  - slug: se-molndal
    name: Mölndal miljözon
    type: city
    authority: Mölndals stad
    rule_sets: [se-class-1]

  - slug: se-stockholm-class-3
    name: Stockholm class 3 zone
    type: city
    authority: Stockholms stad
    source_url: https://trafik.stockholm/trafiksakerhet-trafikregler/miljozoner/miljozon-klass-3/
    rule_sets: [se-class-1]
    rules:
      - id: appeal
        vehicle_filters: [{ fuel_in: [diesel, petrol, hybrid] }, { euro_standard_lt: 6 }]
        requires_manual_check: true
        text_summary: These blocks were to admit only electric, hydrogen and Euro 6 gas vehicles. The start was annulled and appealed, so check the signs.
