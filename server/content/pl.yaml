country: PL
bounds: [14.1, 49, 24.2, 54.9]

credential_schemes:
  - id: pl-krakow
    name: Kraków SCT registration
    kind: registration
    purchase_url: https://ztp.krakow.pl/

zones:
  - slug: pl-warsaw
    name: Warsaw clean transport zone
    type: city
    authority: Miasto Stołeczne Warszawa
    source_url: https://zdm.waw.pl/
    evidence: source_opened
    penalty_summary: Fine of up to PLN 500.
    rules:
      - id: diesel
        vehicle_filters: &diesel [{ fuel_in: [diesel] }]
        min_euro_standard: 5
        valid_to: 2027-12-31
        text_summary: Diesels need Euro 5 or newer.
      - id: petrol
        vehicle_filters: &petrol [{ fuel_in: [petrol, gas] }]
        min_euro_standard: 3
        valid_to: 2027-12-31
        text_summary: Petrol and gas vehicles need Euro 3 or newer.
      - id: foreign-plates
        vehicle_filters: [{ plate_country_not_in: [PL] }]
        requires_manual_check: true
        text_summary: Cameras check the Polish register only. Ask the city whether your foreign vehicle needs a sticker.
      - id: diesel-2028
        vehicle_filters: *diesel
        min_euro_standard: 6
        valid_from: 2028-01-01
        text_summary: Diesels need Euro 6.
      - id: petrol-2028
        vehicle_filters: *petrol
        min_euro_standard: 4
        valid_from: 2028-01-01
        valid_to: 2029-12-31
        text_summary: Petrol and gas vehicles need Euro 4 or newer.
      - id: diesel-2030
        vehicle_filters: *diesel
        valid_from: 2030-01-01
        requires_manual_check: true
        text_summary: Diesels need Euro 6d-TEMP, and Euro 6d from 2032. Check the exact stage in the vehicle's papers.
      - id: petrol-2030
        vehicle_filters: *petrol
        min_euro_standard: 5
        valid_from: 2030-01-01
        valid_to: 2031-12-31
        text_summary: Petrol and gas vehicles need Euro 5 or newer.
      - id: petrol-2032
        vehicle_filters: *petrol
        min_euro_standard: 6
        valid_from: 2032-01-01
        text_summary: Petrol and gas vehicles need Euro 6.
    exemptions:
      - id: free-days
        description: Any vehicle may enter on four days a year.
      - id: production-year
        description: Until the end of 2027, a diesel built in 2009 or later, or a petrol vehicle built in 2000 or later, also qualifies.

  - slug: pl-krakow
    name: Kraków clean transport zone
    type: municipal
    authority: Miasto Kraków
    source_url: https://ztp.krakow.pl/
    evidence: source_opened
    valid_from: 2026-01-01
    required_credential: registration
    credential_scheme_ids: [pl-krakow]
    credential_vehicle_filters: [{ plate_country_not_in: [PL] }]
    penalty_summary: Fine of up to PLN 500.
    rules:
      - id: diesel
        vehicle_filters: *diesel
        min_euro_standard: 6
        valid_to: 2028-12-31
        charge_summary: &krakow-charge PLN 2.50 an hour or PLN 15 a day in 2027.
        text_summary: Diesels need Euro 6 to enter free of charge.
      - id: petrol
        vehicle_filters: *petrol
        min_euro_standard: 4
        valid_to: 2028-12-31
        charge_summary: *krakow-charge
        text_summary: Petrol and gas vehicles need Euro 4 or newer to enter free of charge.
      - id: diesel-2029
        vehicle_filters: *diesel
        min_euro_standard: 6
        valid_from: 2029-01-01
        text_summary: Diesels need Euro 6. You can no longer pay to enter.
      - id: petrol-2029
        vehicle_filters: *petrol
        min_euro_standard: 4
        valid_from: 2029-01-01
        text_summary: Petrol and gas vehicles need Euro 4 or newer. You can no longer pay to enter.
    exemptions:
      - id: production-year
        description: A light diesel built in 2014 or later, a heavy one built in 2012 or later, or a petrol vehicle built in 2005 or later also qualifies.

  - slug: pl-katowice
    name: Katowice clean transport zone
    type: city
    authority: Miasto Katowice
    source_url: https://www.katowice.eu/
    valid_from: 2026-06-29
    penalty_summary: Fine of up to PLN 500.
    rules:
      - id: draft-limits
        vehicle_filters: [{ fuel_in: [diesel], euro_standard_lt: 6 }, { euro_standard_lt: 4 }]
        requires_manual_check: true
        text_summary: The draft asks for Euro 5 for diesels and Euro 3 for petrol vehicles. The final limits are not confirmed, so check with the city.
      - id: foreign-plates
        vehicle_filters: [{ plate_country_not_in: [PL] }]
        requires_manual_check: true
        text_summary: Ask the city whether your foreign vehicle must be registered first.
