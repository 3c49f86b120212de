export default {
  headers: {
    plate: `Număr de înmatriculare, Număr înmatriculare, Nr. de înmatriculare, Nr. înmatriculare, Număr auto,
      Nr. auto`,
    plate_country: 'Țara de înmatriculare',
    class: 'Tip vehicul, Tipul vehiculului, Categorie vehicul, Categoria vehiculului',
    euro_standard: 'Norma de poluare, Normă poluare, Norma Euro, Clasa de emisii, Clasa Euro',
    fuel: 'Combustibil, Tip combustibil, Carburant, Sursa de energie',
    engine_fuel: 'Combustibilul motorului termic',
    gross_weight_t:
      'Masa maximă autorizată, Masa totală maximă autorizată, Masa totală, Masa maximă, MTMA, MMA',
    first_registered_on: 'Data primei înmatriculări, Prima înmatriculare',
  },
  fallbackHeaders: {
    plate_country: 'Țara',
    class: 'Tip, Categorie, Categoria',
    gross_weight_t: 'Masa, Greutate',
  },
  classes: {
    truck: 'Camion, Autocamion, Cap tractor, Autotractor',
    bus: 'Autobuz, Microbuz',
    coach: 'Autocar',
    van: 'Furgonetă, Dubă, Camionetă',
    car: 'Autoturism',
    trailer: 'Remorcă, Semiremorcă',
  },
  fuels: {
    diesel: 'Motorină',
    petrol: 'Benzină',
    electric: 'Electric',
    hybrid: 'Hibrid',
    gas: 'Gaz, GPL, GNC',
    hydrogen: 'Hidrogen',
  },
  totals: 'Total',
  months: `ianuarie, februarie, martie, aprilie, mai, iunie, iulie, august, septembrie, octombrie, noiembrie,
      decembrie`,
};
