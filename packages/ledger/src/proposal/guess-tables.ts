// Written without accents. A vendor is matched by whole words in its name.

/** Category to the vendors that mostly sell it. */
export const KNOWN_VENDORS: Readonly<Record<string, string>> = {
  office: 'staples,lyreco,office depot,kontorsgiganten,ocay,inkclub,wulff',
  software:
    'adobe,microsoft,google workspace,google cloud,github,gitlab,atlassian,slack,notion,figma,canva,dropbox,zoom,openai,anthropic,jetbrains,fortnox,visma,spiris,bokio,shopify,mailchimp,squarespace,wix,paddle,spotify,autodesk,1password',
  hosting:
    'amazon web services,aws,digitalocean,hetzner,cloudflare,vercel,netlify,heroku,loopia,one com,binero,oderland,glesys,godaddy,namecheap',
  computer:
    'elgiganten,netonnet,mediamarkt,media markt,webhallen,kjell,dustin,inet,komplett,proshop,teknikmagasinet,dell,lenovo',
  equipment: 'ikea,aj produkter,kinnarps,scandinavian photo,swedol',
  consumables: 'clas ohlson,biltema,jula,rusta,dollarstore',
  materials: 'bauhaus,byggmax,hornbach,beijer,k rauta,xl bygg,optimera,ahlsell,woody,florugger,flugger,colorama,wurth',
  phone: 'telia,tele2,telenor,hi3g,comviq,hallon,halebop,vimla',
  internet: 'bahnhof,bredband2,ownit',
  fuel: 'circle k,okq8,preem,ingo,st1,shell,qstar,tanka,statoil,ionity',
  parking: 'easypark,parkster,apcoa,aimo,q park',
  tickets:
    'sj,sl,vasttrafik,skanetrafiken,malartag,vy,snalltaget,flixbus,flygbussarna,arlanda express,sas,norwegian,ryanair,lufthansa,finnair,klm,stena line,deutsche bahn,dsb',
  taxi: 'uber,bolt,cabonline,sverigetaxi,lyft',
  hotel: 'scandic,clarion,radisson,best western,hilton,marriott,strawberry,airbnb,ibis',
  meal: 'max,mcdonalds,mcdonald s,burger king,subway,sibylla,o learys,pinchos,foodora,wolt,uber eats',
  refreshments: 'espresso house,waynes,starbucks,pressbyran,7 eleven,ica,coop,willys,hemkop,lidl,city gross',
  advertising: 'google ads,meta platforms,facebook,linkedin,tiktok,blocket,eniro',
  print: 'vistaprint',
  freight: 'postnord,dhl,schenker,ups,fedex,bring,budbee,instabox,dsv,fraktjakt',
  electricity: 'vattenfall,e on,fortum,ellevio,tibber',
  insurance: 'trygg hansa,folksam,lansforsakringar,if skadeforsakring,gjensidige,dina forsakringar',
  cardFees: 'zettle,sumup,stripe payments,worldline,bambora',
  books: 'adlibris,bokus,akademibokhandeln,dagens industri',
  carHire: 'hertz,avis,europcar,sixt,mabi',
  carService: 'mekonomen,bilprovningen,besikta,dackia,euromaster',
  equipmentHire: 'cramo,ramirent',
  authority: 'bolagsverket',
};

/** Category to words on a document or in a vendor's name. A star stands for the rest of a compound. */
export const ITEM_WORDS: Readonly<Record<string, string>> = {
  fine: 'parkeringsanmarkning,parkeringsbot*,kontrollavgift,forseningsavgift,boter',
  congestion: 'trangselskatt,infrastrukturavgift',
  carInsurance: 'fordonsskatt,bilforsakring,trafikforsakring',
  insurance: '*forsakring*,insurance,arspremie',
  carLease: 'billeasing,personbilsleasing,leasingbil,bilfinans',
  carHire: 'hyrbil*,biluthyrning,car rental,rent a car,mietwagen',
  hotel: '*hotel*,logi,overnatt*,ubernachtung*,vandrarhem,hostel,accommodation,room charge,lodging,nuitee',
  fuel: '*bensin*,*diesel*,blyfri*,hvo*,e85,drivmedel,*bransle*,unleaded,petrol,laddsession',
  parking: '*parkering*,parking,p avgift,parkhaus',
  taxi: '*taxi*,cab',
  tickets: '*biljett*,tag,*flyg*,flight,airline*,airways,train,fahrkarte,boarding',
  meal: '*restaurang*,restaurant*,ristorante,trattoria,*krog,*krogen,bistro,brasserie,pizz*,sushi,*burger*,*burgare,grill,lunch*,middag,varmratt,forratt,dessert,diner,bar,pub,gastgiv*',
  refreshments: 'cafe,kafe,caffe,konditori,bageri,*kaffe,coffee,latte,cappuccino,*bulle,*bullar,fika,livs,supermarket',
  office: 'kontors*,*papper,*penna,*pennor,toner*,*parm,*parmar,kuvert,*patron,anteckningsblock,stationery',
  phone: 'mobilabonnemang,telefoni,samtal,kontantkort,mobilsurf',
  internet: '*bredband*,fiber,broadband',
  hosting: 'webbhotell,doman*,domain*,hosting,virtual machine*,server*,database,storage,cloud,vps',
  software: 'software,programvar*,licen*,subscription,prenumeration,saas,seat,seats,plan,api,manadsvis,monthly,add on',
  advertising: 'annons*,advertis*,ads,reklam,marknadsforing',
  computer:
    '*dator,laptop,macbook,ipad,iphone,*skarm,monitor,tangentbord,keyboard,mus,*kabel,laddare,usb*,hdmi,horlurar,headset,elektronik,ssd,webbkamera',
  equipment: '*verktyg*,*maskin,skruvdragare,skrivbord,*stol,kamera,werkzeug*,*gerat,tool,tools',
  subcontractor: '*entreprenad*,byggtjanst*,underkonsult,snickeri,maleri,murning',
  materials: 'virke,gips*,*skruv,*bruk,regel,byggvaror,byggmaterial',
  packaging: '*emballage*,kartong*,wellpapp',
  postage: 'frimark*,porto',
  rent: 'lokalhyra,kontorshyra,lagerhyra,hyresavi,kontorsplats,coworking',
  electricity: 'elnat*,elhandel*,elavtal',
  cleaning: '*stadning,lokalvard,sophamtning',
  accounting: '*redovisning*,bokslut*,revision*,lopande bokforing',
  consultant: 'konsult*,consult*,advokat*,radgivning',
  books: 'bok,bocker,*bokhandel*,isbn,tidskrift',
  training: 'kurs,kursavgift,utbildning*,konferens*,conference,seminarium',
  carService: '*biltvatt*,*dack,dackbyte,bilverkstad,bilservice,besiktning',
  workwear: 'arbetsklader,arbetsbyx*,skyddsskor,*handskar',
  membership: 'medlemsavgift',
  bank: 'bankavgift*,banktjanst*',
};

/** Only things that are shipped are counted in pieces and carry freight. */
export const GOODS_WORDS =
  'stk,stuck,pcs,kg,shipping,freight,delivery,versand*,*lieferung,fracht,*frakt,fragt,verzend*,livraison,zolltarif*,hs code,pallet,varor,goods';
