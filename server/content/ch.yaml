country: CH
bounds: [5.9, 45.8, 10.5, 47.9]

credential_schemes:
  - id: ch-stickair
    name: Stick'AIR
    kind: vignette
    purchase_url: https://www.ge.ch/pics-pollution-stick-air-circulation-differenciee

notice_templates:
  - id: ch-geneva-smog
    zones: [ch-geneva]
    kind: weather_restriction
    severity: ban
    time_window: 06:00–22:00
    vehicle_filters:
      - { fuel_in: [diesel], gross_weight_t_gt: 3.5, euro_standard_lt: 5 }
      - { fuel_in: [petrol], gross_weight_t_gt: 3.5, euro_standard_lt: 3 }
      - { fuel_in: [diesel], euro_standard_lt: 4 }
      - { fuel_in: [petrol], euro_standard_lt: 2 }
    summary: Smog alert. Only vehicles with a Stick'AIR or Crit'Air vignette of class 0 to 3 may drive in the centre.

zones:
  - slug: ch-geneva
    name: Geneva Stick'AIR zone
    type: city
    authority: République et canton de Genève
    source_url: https://www.ge.ch/pics-pollution-stick-air-circulation-differenciee
    evidence: source_opened
    has_daily_notices: true
    required_credential: vignette
    credential_scheme_ids: [ch-stickair, fr-critair]
    is_credential_notice_only: true
    penalty_summary: Fine of CHF 500.
    rules:
      - id: episodes
        is_informational: true
        text_summary: Limits apply only during a smog alert, from 06:00 to 22:00. You then need a Stick'AIR or Crit'Air vignette.
    exemptions:
      - id: passenger-transport
        description: Professional passenger transport, emergency vehicles and vehicles for disabled people.
