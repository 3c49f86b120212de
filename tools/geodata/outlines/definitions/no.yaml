no-oslo:
  basis: Municipal border of Oslo
  accuracy_m: 3000
  areas: { dataset: regions, names: [Oslo] }
