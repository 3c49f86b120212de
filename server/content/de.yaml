country: DE
bounds: [5.8, 47.2, 15.1, 55.1]

credential_schemes:
  - id: de-green-badge
    name: Green Umweltplakette
    kind: badge
    purchase_url: https://service.berlin.de/dienstleistung/121490/
    lead_time_days: 21

rule_sets:
  - id: de-umweltzone
    zone_defaults:
      required_credential: badge
      credential_scheme_ids: [de-green-badge]
      penalty_summary: Fine of €100.
      source_url: https://gis.uba.de/website/umweltzonen/index.php
      evidence: source_opened
    rules:
      - id: diesel
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 4
        text_summary: Diesels need Euro 4 or newer to get the green badge.
      - id: petrol
        vehicle_filters: [{ fuel_in: [petrol, gas] }]
        min_euro_standard: 1
        text_summary: Petrol and gas vehicles need a catalytic converter (Euro 1 or newer).
    exemptions:
      - id: retrofit
        description: A Euro 3 diesel with an approved particulate filter can get the green badge.
      - id: e-plate
        description: An electric vehicle with an E-plate, or a foreign one with the E-badge, needs no green badge.
      - id: special-vehicles
        description: Emergency, agricultural and historic vehicles, and transport of severely disabled people.

zones:
  - slug: de-aachen
    name: Aachen Umweltzone
    type: city
    authority: Stadt Aachen
    source_url: https://www.aachen.de/in-aachen-leben/klima-umwelt/luftqualitaet/umweltzone/
    rule_sets: [de-umweltzone]

  - slug: de-augsburg
    name: Augsburg Umweltzone
    type: city
    authority: Stadt Augsburg
    source_url: https://www.augsburg.de/umwelt-soziales/umwelt/luft-laerm-strahlen/umweltzone/
    rule_sets: [de-umweltzone]

  - slug: de-berlin
    name: Berlin Umweltzone
    type: city
    authority: Land Berlin
    source_url: https://www.berlin.de/sen/uvk/umwelt/luft/luftreinhaltung/umweltzone/gebiet/
    rule_sets: [de-umweltzone]

  - slug: de-bonn
    name: Bonn Umweltzone
    type: city
    authority: Stadt Bonn
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-bremen
    name: Bremen Umweltzone
    type: city
    authority: Freie Hansestadt Bremen
    source_url: https://umwelt.bremen.de/umwelt/luft/luftreinhalteplanung/umweltzone-bremen-24570
    rule_sets: [de-umweltzone]

  - slug: de-darmstadt
    name: Darmstadt Umweltzone
    type: municipal
    authority: Stadt Darmstadt
    source_url: https://landwirtschaft.hessen.de/Luft-Laerm-Licht/Luftreinhaltung/Umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-darmstadt-huegelstrasse
    name: Darmstadt Hügelstraße
    type: city
    authority: Stadt Darmstadt
    source_url: https://landwirtschaft.hessen.de/Luft-Laerm-Licht/Luftreinhaltung/Umweltzonen
    rule_sets: [de-umweltzone]
    valid_from: 2019-06-01
    rules:
      - id: diesel-ban
        vehicle_classes: [van, car]
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 6
        text_summary: Diesel cars and vans need Euro 6 on this street. Deliveries are not exempt.
      - id: petrol-ban
        vehicle_classes: [van, car]
        vehicle_filters: [{ fuel_in: [petrol, gas] }]
        min_euro_standard: 3
        text_summary: Petrol cars and vans need Euro 3 or newer on this street.
      - id: other-vehicles
        vehicle_classes: [truck, bus, coach]
        vehicle_filters: [{ euro_standard_lt: 6 }]
        requires_manual_check: true
        text_summary: The rule for trucks, buses and coaches older than Euro 6 is not confirmed. Follow the signs.

  - slug: de-darmstadt-heinrichstrasse
    name: Darmstadt Heinrichstraße
    type: city
    authority: Stadt Darmstadt
    source_url: https://landwirtschaft.hessen.de/Luft-Laerm-Licht/Luftreinhaltung/Umweltzonen
    rule_sets: [de-umweltzone]
    valid_from: 2019-06-01
    rules:
      - id: diesel-ban
        vehicle_classes: [truck, van, car]
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 6
        text_summary: Diesel cars, vans and trucks need Euro 6 on this street. Deliveries are not exempt.
      - id: petrol-ban
        vehicle_classes: [van, car]
        vehicle_filters: [{ fuel_in: [petrol, gas] }]
        min_euro_standard: 3
        text_summary: Petrol cars and vans need Euro 3 or newer on this street.
      - id: other-vehicles
        vehicle_classes: [bus, coach]
        vehicle_filters: [{ euro_standard_lt: 6 }]
        requires_manual_check: true
        text_summary: The rule for buses and coaches older than Euro 6 is not confirmed. Follow the signs.

  - slug: de-dinslaken
    name: Dinslaken Umweltzone
    type: city
    authority: Stadt Dinslaken
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-duesseldorf
    name: Düsseldorf Umweltzone
    type: city
    authority: Stadt Düsseldorf
    source_url: https://www.duesseldorf.de/kfz/feinstaub/001-umwelt
    rule_sets: [de-umweltzone]

  - slug: de-eschweiler
    name: Eschweiler Umweltzone
    type: city
    authority: Stadt Eschweiler
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-frankfurt
    name: Frankfurt Umweltzone
    type: city
    authority: Stadt Frankfurt am Main
    source_url: https://landwirtschaft.hessen.de/Luft-Laerm-Licht/Luftreinhaltung/Umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-hagen
    name: Hagen Umweltzone
    type: city
    authority: Stadt Hagen
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-halle
    name: Halle Umweltzone
    type: city
    authority: Stadt Halle (Saale)
    rule_sets: [de-umweltzone]

  - slug: de-cologne
    name: Cologne Umweltzone
    type: city
    authority: Stadt Köln
    source_url: https://www.stadt-koeln.de/leben-in-koeln/umwelt-tiere/luft-umweltzone/
    rule_sets: [de-umweltzone]

  - slug: de-krefeld
    name: Krefeld Umweltzone
    type: city
    authority: Stadt Krefeld
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-langenfeld
    name: Langenfeld Umweltzone
    type: city
    authority: Stadt Langenfeld
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-leipzig
    name: Leipzig Umweltzone
    type: municipal
    authority: Stadt Leipzig
    source_url: https://www.leipzig.de/leben-in-leipzig/natur-und-umwelt/umwelt-und-naturschutz/luftreinhaltung/umweltzone
    rule_sets: [de-umweltzone]

  - slug: de-limburg
    name: Limburg Umweltzone
    type: city
    authority: Stadt Limburg an der Lahn
    source_url: https://www.limburg.de/Verkehr/Umweltzone
    rule_sets: [de-umweltzone]

  - slug: de-ludwigsburg
    name: Ludwigsburg area Umweltzone
    type: municipal
    authority: Regierungspräsidium Stuttgart
    rule_sets: [de-umweltzone]

  - slug: de-magdeburg
    name: Magdeburg Umweltzone
    type: city
    authority: Stadt Magdeburg
    rule_sets: [de-umweltzone]

  - slug: de-marburg
    name: Marburg Umweltzone
    type: city
    authority: Stadt Marburg
    source_url: https://landwirtschaft.hessen.de/Luft-Laerm-Licht/Luftreinhaltung/Umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-moenchengladbach
    name: Mönchengladbach Umweltzone
    type: city
    authority: Stadt Mönchengladbach
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-munich
    name: Munich Umweltzone
    type: city
    authority: Landeshauptstadt München
    source_url: https://stadt.muenchen.de/infos/umweltzone-muenchen.html
    rule_sets: [de-umweltzone]
    rules:
      - id: diesel-ban
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 5
        text_summary: Diesels need Euro 5 or newer, on the Mittlerer Ring too.
    exemptions:
      - id: deliveries
        applies_to_classes: [truck, van]
        rule_ids: [diesel-ban]
        description: Commercial deliveries to an address in the zone are exempt from the diesel ban. The green badge is still needed.
      - id: local-traffic
        description: Residents and taxis are exempt from the diesel ban, as are scheduled buses to the central coach station.

  - slug: de-muenster
    name: Münster Umweltzone
    type: city
    authority: Stadt Münster
    source_url: https://www.stadt-muenster.de/ordnungsamt/umweltzone
    rule_sets: [de-umweltzone]

  - slug: de-neuss
    name: Neuss Umweltzone
    type: city
    authority: Stadt Neuss
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-offenbach
    name: Offenbach Umweltzone
    type: municipal
    authority: Stadt Offenbach
    source_url: https://landwirtschaft.hessen.de/Luft-Laerm-Licht/Luftreinhaltung/Umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-osnabrueck
    name: Osnabrück Umweltzone
    type: city
    authority: Stadt Osnabrück
    source_url: https://nachhaltig.osnabrueck.de/de/ziele-aktivitaeten/luftguete/umweltzone/
    rule_sets: [de-umweltzone]

  - slug: de-overath
    name: Overath Umweltzone
    type: city
    authority: Stadt Overath
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-pforzheim
    name: Pforzheim Umweltzone
    type: city
    authority: Stadt Pforzheim
    rule_sets: [de-umweltzone]

  - slug: de-regensburg
    name: Regensburg Umweltzone
    type: city
    authority: Stadt Regensburg
    source_url: https://www.regensburg.de/leben/umwelt/luft/umweltzone-in-regensburg
    rule_sets: [de-umweltzone]

  - slug: de-remscheid
    name: Remscheid Umweltzone
    type: city
    authority: Stadt Remscheid
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-ruhr
    name: Ruhr area Umweltzone
    type: municipal
    authority: Bezirksregierungen Arnsberg, Düsseldorf und Münster
    source_url: https://www.brms.nrw.de/themen/umwelt-und-natur/immissionsschutz/umweltzonen-und-luftreinhalteplaene
    rule_sets: [de-umweltzone]

  - slug: de-siegen
    name: Siegen Umweltzone
    type: city
    authority: Stadt Siegen
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  - slug: de-stuttgart
    name: Stuttgart Umweltzone
    type: municipal
    authority: Landeshauptstadt Stuttgart
    source_url: https://www.stuttgart.de/leben/mobilitaet/dieselverkehrsverbot/dieselverkehrsverbot
    rule_sets: [de-umweltzone]
    rules:
      - id: diesel-ban
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 5
        text_summary: Diesels need Euro 5 or newer in the whole city. The inner districts need Euro 6.
    exemptions:
      - id: deliveries
        applies_to_classes: [truck, van]
        rule_ids: [diesel-ban]
        description: Commercial deliveries to an address in the zone are exempt from the diesel ban. The green badge is still needed.
      - id: local-traffic
        description: Trips to park-and-ride sites and medical emergencies are exempt from the diesel ban.

  - slug: de-stuttgart-small-zone
    name: Stuttgart inner diesel ban
    type: city
    authority: Landeshauptstadt Stuttgart
    source_url: https://www.stuttgart.de/leben/mobilitaet/dieselverkehrsverbot/dieselverkehrsverbot
    rule_sets: [de-umweltzone]
    valid_from: 2020-07-01
    rules:
      - id: diesel-ban
        vehicle_filters: [{ fuel_in: [diesel] }]
        min_euro_standard: 6
        text_summary: Diesels need Euro 6 in the city basin, Bad Cannstatt, Feuerbach and Zuffenhausen.
    exemptions:
      - id: deliveries
        applies_to_classes: [truck, van]
        rule_ids: [diesel-ban]
        description: Commercial deliveries to an address in the zone are exempt from the diesel ban. The green badge is still needed.
      - id: local-traffic
        description: Trips to park-and-ride sites and medical emergencies are exempt from the diesel ban.

  - slug: de-wiesbaden
    name: Wiesbaden Umweltzone
    type: municipal
    authority: Stadt Wiesbaden
    source_url: https://www.wiesbaden.de/leben-wohnen/umwelt-natur-klima/luftqualitaet/umweltzone
    rule_sets: [de-umweltzone]

  - slug: de-wuppertal
    name: Wuppertal Umweltzone
    type: city
    authority: Stadt Wuppertal
    source_url: https://www.umwelt.nrw.de/umwelt/umwelt-und-gesundheit/luft/umweltzonen
    rule_sets: [de-umweltzone]

  # Abolished zones. valid_to is the last day in force.

  - slug: de-hanover
    name: Hanover Umweltzone
    type: city
    authority: Landeshauptstadt Hannover
    valid_to: 2024-02-21
    rule_sets: [de-umweltzone]

  - slug: de-freiburg
    name: Freiburg Umweltzone
    type: city
    authority: Stadt Freiburg
    valid_to: 2025-04-21
    rule_sets: [de-umweltzone]

  - slug: de-mainz
    name: Mainz Umweltzone
    type: city
    authority: Stadt Mainz
    valid_to: 2025-09-30
    rule_sets: [de-umweltzone]

  - slug: de-mannheim
    name: Mannheim Umweltzone
    type: city
    authority: Stadt Mannheim
    valid_to: 2024-07-31
    rule_sets: [de-umweltzone]
