# Model-compiled. GeoNames gives these towns and regions in English; results show the local name.
towns:
  AL: { Tirana: Tiranë }
  AT: { Vienna: Wien }
  BE: { Brussels: Bruxelles, Ostend: Oostende }
  CH: { Sankt Gallen: St. Gallen, Sitten: Sion }
  CZ: { Prague: Praha, Pilsen: Plzeň }
  DE: { Munich: München, Hanau am Main: Hanau, Offenbach: Offenbach am Main }
  DK: { Copenhagen: København, Århus: Aarhus }
  ES: { Valencia: València, Gasteiz / Vitoria: Vitoria-Gasteiz }
  GR: { Athens: Athína, Piraeus: Peiraiás }
  IE: { Gaillimh: Galway, Luimneach: Limerick }
  IT:
    {
      Rome: Roma,
      Milan: Milano,
      Naples: Napoli,
      Turin: Torino,
      Genoa: Genova,
      Florence: Firenze,
      Venice: Venezia,
    }
  LV: { Riga: Rīga }
  MD: { Chisinau: Chișinău }
  NL: { The Hague: Den Haag, Almere Stad: Almere }
  PL: { Warsaw: Warszawa, Bielsko-Biala: Bielsko-Biała }
  PT: { Lisbon: Lisboa }
  RO: { Bucharest: București }
  RS: { Belgrade: Beograd }
  TR: { Istanbul: İstanbul }
regions:
  AT:
    {
      Vienna: Wien,
      Tyrol: Tirol,
      Styria: Steiermark,
      Upper Austria: Oberösterreich,
      Lower Austria: Niederösterreich,
      Carinthia: Kärnten,
    }
  BE: { Brussels Capital: Bruxelles, Wallonia: Wallonie, Flanders: Vlaanderen }
  CH:
    {
      Zurich: Zürich,
      Saint Gallen: St. Gallen,
      Lucerne: Luzern,
      Grisons: Graubünden,
      Geneva: Genève,
      Basel-City: Basel-Stadt,
    }
  CZ:
    {
      Prague: Praha,
      South Moravian: Jihomoravský kraj,
      South Bohemian: Jihočeský kraj,
      Vysocina: Vysočina,
      Carlsbad: Karlovarský kraj,
      Hradec Králové: Královéhradecký kraj,
      Liberec: Liberecký kraj,
      Olomouc: Olomoucký kraj,
      Moravian-Silesian: Moravskoslezský kraj,
      Pardubice: Pardubický kraj,
      Plzeň: Plzeňský kraj,
      Central Bohemia: Středočeský kraj,
      Ústí nad Labem: Ústecký kraj,
      Zlín: Zlínský kraj,
    }
  DE:
    {
      Thuringia: Thüringen,
      Saxony-Anhalt: Sachsen-Anhalt,
      Saxony: Sachsen,
      North Rhine-Westphalia: Nordrhein-Westfalen,
      Lower Saxony: Niedersachsen,
      Hesse: Hessen,
      State of Berlin: Berlin,
      Bavaria: Bayern,
      Baden-Wurttemberg: Baden-Württemberg,
    }
  DK:
    {
      Capital: Hovedstaden,
      Central Jutland: Midtjylland,
      North Denmark: Nordjylland,
      Zealand: Sjælland,
      South Denmark: Syddanmark,
    }
  ES:
    {
      Balearic Islands: Illes Balears,
      Andalusia: Andalucía,
      Canary Islands: Canarias,
      Castille-La Mancha: Castilla-La Mancha,
      Valencia: Comunitat Valenciana,
      Navarre: Navarra,
      Aragon: Aragón,
      Castille and León: Castilla y León,
      Catalonia: Catalunya,
      Basque Country: País Vasco,
    }
  FI:
    {
      Lapland: Lappi,
      North Ostrobothnia: Pohjois-Pohjanmaa,
      Central Ostrobothnia: Keski-Pohjanmaa,
      Ostrobothnia: Pohjanmaa,
      South Ostrobothnia: Etelä-Pohjanmaa,
      Central Finland: Keski-Suomi,
      North Karelia: Pohjois-Karjala,
      North Savo: Pohjois-Savo,
      South Savo: Etelä-Savo,
      South Karelia: Etelä-Karjala,
      Southwest Finland: Varsinais-Suomi,
      Paijat-Hame: Päijät-Häme,
    }
  IT:
    {
      Sicily: Sicilia,
      Sardinia: Sardegna,
      Aosta Valley: Valle d'Aosta,
      Tuscany: Toscana,
      Apulia: Puglia,
      Piedmont: Piemonte,
      The Marches: Marche,
      Lombardy: Lombardia,
      Basilicate: Basilicata,
    }
  NL: { South Holland: Zuid-Holland, North Holland: Noord-Holland, North Brabant: Noord-Brabant }
  PL:
    {
      Lublin: Lubelskie,
      Lesser Poland: Małopolskie,
      Mazovia: Mazowieckie,
      Subcarpathia: Podkarpackie,
      Podlasie: Podlaskie,
      Warmia-Masuria: Warmińsko-Mazurskie,
      Lower Silesia: Dolnośląskie,
      Łódź: Łódzkie,
      Lubusz: Lubuskie,
      Opole: Opolskie,
      Pomerania: Pomorskie,
      Silesia: Śląskie,
      Greater Poland: Wielkopolskie,
      West Pomerania: Zachodniopomorskie,
    }
  PT: { Lisbon: Lisboa, Azores: Açores }
  RO: { Bucharest: București }
