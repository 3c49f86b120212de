country: CZ
bounds: [12, 48.5, 18.9, 51.1]

zones:
  - slug: cz-prague
    name: Prague truck and coach zones
    type: city
    authority: Magistrát hlavního města Prahy
    source_url: https://www.praha.eu/
    penalty_summary: A traffic fine.
    rules:
      - id: trucks
        vehicle_classes: [truck, van]
        vehicle_filters: [{ gross_weight_t_gt: 6 }]
        min_euro_standard: 6
        text_summary: Trucks above 6 t get an entry permit only with Euro 6.
      - id: truck-permit
        vehicle_classes: [truck, van]
        vehicle_filters: [{ gross_weight_t_gt: 3.5 }]
        requires_manual_check: true
        text_summary: Goods vehicles need a city permit above 6 t, and above 3.5 t in the historic centre.
      - id: coach-permit
        vehicle_classes: [bus, coach]
        requires_manual_check: true
        text_summary: Coaches need a city permit for the historic centre.
