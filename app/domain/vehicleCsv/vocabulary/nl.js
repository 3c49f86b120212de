export default {
  headers: {
    plate: 'Kenteken, Kentekennummer, Nummerplaat',
    plate_country: 'Land van registratie',
    class: 'Voertuigsoort, Soort voertuig, Voertuigtype, Voertuigcategorie',
    euro_standard: 'Emissieklasse, Euroklasse, Euronorm, Milieuklasse, Uitlaatemissieniveau',
    fuel: 'Brandstof, Brandstofsoort, Brandstof omschrijving',
    engine_fuel: 'Brandstof verbrandingsmotor',
    gross_weight_t: `Toegestane maximummassa, Toegestane maximummassa voertuig, Toegestane max. massa, Maximummassa,
      Max. massa, Maximaal toegelaten massa, Maximummassa samenstelling, Totaalgewicht, MTM`,
    first_registered_on:
      'Datum eerste toelating, Eerste toelating, Datum eerste inschrijving, Eerste inschrijving, DET',
  },
  fallbackHeaders: {
    plate_country: 'Land',
    class: 'Soort, Categorie, Europese voertuigcategorie',
    fuel: 'Aandrijving',
    gross_weight_t: 'Gewicht, Technische max. massa voertuig',
  },
  classes: {
    truck: 'Vrachtwagen, Vrachtauto, Bakwagen, Trekker, Opleggertrekker',
    bus: 'Bus, Lijnbus, Stadsbus, Streekbus',
    coach: 'Touringcar',
    van: 'Bestelwagen, Bestelauto, Bestelbus, Lichte vracht',
    car: 'Personenauto, Personenwagen',
    trailer: 'Aanhangwagen, Aanhanger, Oplegger, Middenasaanhangwagen',
  },
  fuels: {
    diesel: 'Diesel, D',
    petrol: 'Benzine, B',
    electric: 'Elektrisch, Elektriciteit, E',
    hybrid: 'Hybride',
    gas: 'Gas, Aardgas, G',
    hydrogen: 'Waterstof, W',
  },
  totals: 'Totaal, Eindtotaal',
  months: `januari, februari, maart mrt, april, mei, juni, juli, augustus, september, oktober, november,
      december`,
};
